import { fetchPack, unwrapResponse, type Project } from "@rockhead/api-client";
import { buildLocation } from "@rockhead/dev/fixtures/synced-rows";

import { createTestOrganization, type TestOrganization } from "../../support/server";
import { describeContract, getFailure } from "./describe-contract";

describeContract((getServer) => {
  let organization: TestOrganization;
  let project: Project;

  beforeEach(async () => {
    organization = await createTestOrganization(getServer());
    project = await organization.createProject({ clientName: "Averley Drainage Board" });
  });

  test("a new project is pinned to the published pack and has no rows", () => {
    const { id, orgId, displayName } = organization.admin.user;

    expect(project).toEqual({
      id: expect.any(String),
      orgId,
      code: "P01",
      name: "Mill Lane Flood Wall",
      clientName: "Averley Drainage Board",
      crs: "latlong",
      epsgCode: null,
      packId: expect.any(String),
      packName: "UK standard",
      packVersion: 1,
      latestPackVersion: 1,
      memberIds: [id],
      participants: [{ id, displayName }],
      latestCursor: 0,
      checkpoint: null,
      createdAt: expect.any(String),
    });
  });

  test("a member lists only the projects they are assigned to", async () => {
    await organization.createProject({ code: "P02" });
    const { api } = await organization.addMember("driller", { projectIds: [project.id] });

    expect(await unwrapResponse(api.GET("/projects"))).toMatchObject([{ code: "P01" }]);
  });

  test("a project code is unique whatever its case", async () => {
    await expect(organization.createProject({ code: "p01" })).rejects.toMatchObject({
      status: 409,
      code: "project_code_in_use",
    });
  });

  test("an update changes only the fields it names", async () => {
    const body = { name: "Mill Lane phase 2", clientName: null };

    const updatedProject = await unwrapResponse(
      organization.admin.api.PATCH("/projects/{id}", {
        params: { path: { id: project.id } },
        body,
      }),
    );

    expect(updatedProject).toEqual({ ...project, ...body });
  });

  test("the code cannot change once the project has data", async () => {
    await organization.pushRows(project.id, { locations: [buildLocation(project.id)] });

    const request = organization.admin.api.PATCH("/projects/{id}", {
      params: { path: { id: project.id } },
      body: { code: "P02" },
    });

    expect(await getFailure(request)).toBe("409 project_code_locked");
  });

  test("a newly published pack version is offered but not applied", async () => {
    await publishSecondVersion();

    expect(await unwrapResponse(organization.admin.api.GET("/projects"))).toMatchObject([
      { packVersion: 1, latestPackVersion: 2 },
    ]);
  });

  test("a member can accept a newer pack version", async () => {
    await publishSecondVersion();
    const { api } = await organization.addMember("driller", { projectIds: [project.id] });

    const { packVersion } = await unwrapResponse(
      api.POST("/projects/{id}/pack-version", {
        params: { path: { id: project.id } },
        body: { version: 2 },
      }),
    );

    expect(packVersion).toBe(2);
  });

  async function publishSecondVersion(): Promise<void> {
    const { name, profiles } = await fetchPack(organization.admin.api, project.packId, 1);
    await organization.publishPackVersion(project.packId, { name, profiles, rules: [] });
  }
});
