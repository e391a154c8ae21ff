import { buildProject } from "@rockhead/dev/fixtures/synced-rows";

import {
  createProjectDraft,
  toProjectDetails,
  toProjectDraft,
  validateProjectDraft,
} from "../project-form";

const DRAFT = toProjectDraft(buildProject());

test("the first project starts on the British National Grid with its creator", () => {
  expect(toProjectDetails(createProjectDraft({ packs: [], projects: [] }, "admin"))).toMatchObject({
    crs: "local",
    epsgCode: 27700,
    memberIds: ["admin"],
  });
});

test("a later project starts with the newest project's pack and grid", () => {
  const projects = [
    buildProject({ packId: "old", createdAt: "2026-01-01T00:00:00Z" }),
    buildProject({
      packId: "new",
      crs: "local",
      epsgCode: 2157,
      createdAt: "2026-06-01T00:00:00Z",
    }),
  ];

  expect(createProjectDraft({ packs: [], projects }, "admin")).toMatchObject({
    code: "",
    packId: "new",
    epsgCode: 2157,
  });
});

test.each([
  { crs: "latlong", epsgCode: null },
  { crs: "local", epsgCode: null },
  { crs: "local", epsgCode: 2193 },
] as const)("$crs with grid $epsgCode survives the form", (coordinates) => {
  expect(toProjectDetails(toProjectDraft(buildProject(coordinates)))).toMatchObject(coordinates);
});

test("a blank client is sent as null", () => {
  expect(toProjectDetails({ ...DRAFT, clientName: " " }).clientName).toBeNull();
});

test.each([
  [" ", /short code/],
  ["P".repeat(41), /at most 40/],
  ["Pé1", /barcode/],
  ["p02 ", /already has/],
])("the code %j is refused", (code, expectedMessage) => {
  expect(validateProjectDraft({ ...DRAFT, code }, [buildProject({ code: "P02" })]).code).toMatch(
    expectedMessage,
  );
});

test("a project needs a published pack", () => {
  expect(validateProjectDraft({ ...DRAFT, packId: "" }, [])).toEqual({
    packId: "Publish a pack first.",
  });
});
