import { buildCrewMember } from "@rockhead/dev/fixtures/crew";

import { validateInvitationDraft } from "../invitation-form";

test("a list of addresses is refused", () => {
  const email = "dan@rockhead.test, erin@rockhead.test";

  expect(validateInvitationDraft({ email, role: "driller" }, [])).toHaveProperty("email");
});

test("inviting a deactivated member points to reactivation", () => {
  const errors = validateInvitationDraft({ email: "Dan@rockhead.test", role: "driller" }, [
    buildCrewMember({ isActive: false }),
  ]);

  expect(errors.email).toMatch(/Reactivate/);
});
