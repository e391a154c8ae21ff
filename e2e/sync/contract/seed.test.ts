import { unwrapResponse, type ApiClient, type Project } from "@rockhead/api-client";
import { signIn } from "@rockhead/dev/node/api/accounts";
import { pullRows } from "@rockhead/dev/node/api/project-rows";
import { seedBackend } from "@rockhead/dev/seed/seed-backend";
import { TEST_LOGINS } from "@rockhead/dev/seed/test-logins";

import { describeContract } from "./describe-contract";

describeContract((getServer) => {
  let api: ApiClient;
  let projects: Project[];

  beforeAll(async () => {
    api = (await seedBackend(getServer(), new Date("2026-03-10T12:00:00Z"))).driller.api;
    projects = await unwrapResponse(api.GET("/projects"));
  });

  test.each(TEST_LOGINS)("the $role test login signs in", async (login) => {
    expect((await signIn(getServer(), login)).user.role).toBe(login.role);
  });

  test.each([
    { code: "P01", packVersion: 2, locationCount: 18 },
    { code: "P07", packVersion: 2, locationCount: 24 },
    { code: "P12", packVersion: 1, locationCount: 12 },
  ])("$code is seeded on pack v$packVersion with $locationCount locations", async (expected) => {
    const project = projects.find(({ code }) => code === expected.code)!;

    expect(project.packVersion).toBe(expected.packVersion);
    expect((await pullRows(api, project.id)).locations).toHaveLength(expected.locationCount);
  });

  test("seeding again on a later day writes nothing", async () => {
    await seedBackend(getServer(), new Date("2026-03-19T12:00:00Z"));

    expect(await unwrapResponse(api.GET("/projects"))).toEqual(projects);
  });
});
