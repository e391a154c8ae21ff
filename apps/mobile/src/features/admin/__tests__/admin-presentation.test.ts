import type { PackStatus, PackSummary } from "@rockhead/api-client";
import { buildCrewMember, buildInvitation } from "@rockhead/dev/fixtures/crew";

import { listSetupSteps, summarizeCrew, summarizePacks } from "../admin-presentation";

const NEW_ORGANIZATION = {
  packs: [],
  projects: [],
  members: [buildCrewMember({ role: "admin" })],
  invitations: [],
};

function buildPackSummary(name: string, status: PackStatus): PackSummary {
  return { id: name, name, versions: [{ version: 1, status, publishedAt: null, projectCount: 0 }] };
}

test("a new organisation has every step to do", () => {
  expect(listSetupSteps(NEW_ORGANIZATION).map((step) => step.isComplete)).toEqual([
    false,
    false,
    false,
  ]);
});

test("an unpublished pack leaves the first step open and leads to the list", () => {
  const [step] = listSetupSteps({
    ...NEW_ORGANIZATION,
    packs: [buildPackSummary("Rail", "draft")],
  });

  expect(step).toMatchObject({ isComplete: false, href: "/packs" });
});

test("a few packs are named with their versions", () => {
  const packs = [buildPackSummary("Highways", "published"), buildPackSummary("Rail", "draft")];

  expect(summarizePacks({ packs })).toBe("Highways v1 · Rail draft");
});

test("the crew summary counts active members and invitations", () => {
  const members = [buildCrewMember(), buildCrewMember(), buildCrewMember({ isActive: false })];

  expect(summarizeCrew({ members, invitations: [buildInvitation()] })).toBe(
    "2 drillers · 1 invited",
  );
});
