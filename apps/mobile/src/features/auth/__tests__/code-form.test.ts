import { validateAcceptInvitationDraft, validateCodeDraft } from "../code-form";

test("an empty invitation form reports each field", () => {
  const errors = validateAcceptInvitationDraft({ code: " ", displayName: " ", password: "" });

  expect(Object.keys(errors).sort()).toEqual(["code", "displayName", "password"]);
});

test.each([
  [7, false],
  [8, true],
  [256, true],
  [257, false],
])("a password of %i characters is accepted: %s", (length, isAccepted) => {
  const errors = validateCodeDraft({ code: "K7MX-4TQD-9WHC", password: "🪨".repeat(length) });

  expect(errors.password === undefined).toBe(isAccepted);
});
