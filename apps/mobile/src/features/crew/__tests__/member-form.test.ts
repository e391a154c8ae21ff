import { buildCrewMember } from "@rockhead/dev/fixtures/crew";

import { isMemberChanged, type MemberDraft, toMemberDraft } from "../member-form";

const MEMBER = buildCrewMember({ role: "driller", projectIds: ["first", "second"] });

test.each<[Partial<MemberDraft>, boolean]>([
  [{ role: "engineer" }, true],
  [{ projectIds: ["first"] }, true],
  [{ projectIds: ["first", "third"] }, true],
  [{ projectIds: ["second", "first"] }, false],
])("isMemberChanged after %j is %s", (changes, expected) => {
  expect(isMemberChanged({ ...toMemberDraft(MEMBER), ...changes }, MEMBER)).toBe(expected);
});
