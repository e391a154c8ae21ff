import { buildCrewMember, buildInvitation } from "@rockhead/dev/fixtures/crew";
import { buildProject } from "@rockhead/dev/fixtures/synced-rows";

import {
  describeAssignment,
  describeDelivery,
  getInitials,
  listCrewEntries,
} from "../crew-presentation";

const NOW = new Date("2027-01-08T12:00:00Z");

test("invitations come first and deactivated members last", () => {
  const deactivatedMember = buildCrewMember({ isActive: false });
  const member = buildCrewMember();
  const invitation = buildInvitation();

  expect(
    listCrewEntries({ members: [deactivatedMember, member], invitations: [invitation] }, ""),
  ).toEqual([invitation, member, deactivatedMember]);
});

test("search matches a name whatever its case", () => {
  const member = buildCrewMember();

  expect(listCrewEntries({ members: [member], invitations: [buildInvitation()] }, "PRYCE")).toEqual(
    [member],
  );
});

test("an assignment names the member's own projects", () => {
  const projects = [buildProject({ id: "first", code: "P01" }), buildProject({ code: "P02" })];

  expect(describeAssignment({ role: "driller", projectIds: ["first"] }, projects)).toBe(
    "Driller · P01",
  );
});

test.each([
  [{}, /runs out in 3 days/],
  [{ sentAt: null }, /waiting to go/],
  [{ expiresAt: "2027-01-07T12:00:00Z" }, /has run out/],
])("an invitation with %j says %s", (overrides, expectedText) => {
  expect(describeDelivery(buildInvitation(overrides), NOW)).toMatch(expectedText);
});

test("initials come from the first and last words", () => {
  expect(["mary jane watson", "Sting"].map(getInitials)).toEqual(["MW", "S"]);
});
