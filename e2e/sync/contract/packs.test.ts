import { randomUUID } from "node:crypto";

import { fetchPack, unwrapResponse, type ApiClient } from "@rockhead/api-client";
import { createUkStandardPack } from "@rockhead/domain/pack-templates";

import { createTestOrganization, type TestOrganization } from "../../support/server";
import { describeContract, getFailure } from "./describe-contract";

const definition = createUkStandardPack(randomUUID);

describeContract((getServer) => {
  let organization: TestOrganization;
  let api: ApiClient;

  beforeEach(async () => {
    organization = await createTestOrganization(getServer());
    api = organization.admin.api;
  });

  test("the first publish is version 1 and keeps the whole definition", async () => {
    const pack = await organization.publishPack(definition);

    expect(pack).toMatchObject({ ...definition, version: 1, status: "published" });
  });

  test("a published version is unchanged by the next one", async () => {
    const { id } = await organization.publishPack(definition);

    await organization.publishPackVersion(id, { ...definition, rules: [] });

    expect((await fetchPack(api, id, 1)).rules).toEqual(definition.rules);
    expect((await fetchPack(api, id, 2)).rules).toEqual([]);
  });

  test("the list gives versions newest first, with their project counts", async () => {
    const { id, revision } = await organization.publishPack(definition);
    await organization.createProject({ packId: id });
    await unwrapResponse(saveDraft(id, revision));

    const [summary] = await unwrapResponse(api.GET("/packs"));

    expect(summary?.versions).toEqual([
      { version: 2, status: "draft", publishedAt: null, projectCount: 0 },
      { version: 1, status: "published", publishedAt: expect.any(String), projectCount: 1 },
    ]);
  });

  test("a save based on an old revision is refused", async () => {
    const { id, revision } = await unwrapResponse(api.POST("/packs", { body: definition }));
    await unwrapResponse(saveDraft(id, revision));

    expect(await getFailure(saveDraft(id, revision))).toBe("409 stale_draft");
  });

  test("a pack without a draft cannot be published", async () => {
    const { id } = await organization.publishPack(definition);

    const request = api.POST("/packs/{id}/publish", { params: { path: { id } }, body: {} });

    expect(await getFailure(request)).toBe("409 stale_draft");
  });

  test("a project cannot use a pack that was never published", async () => {
    const { id } = await unwrapResponse(api.POST("/packs", { body: definition }));

    await expect(organization.createProject({ packId: id })).rejects.toMatchObject({
      status: 409,
      code: "pack_not_published",
    });
  });

  test("another organization's pack is not found", async () => {
    const { id } = await (await createTestOrganization(getServer())).publishPack(definition);

    expect(await getFailure(api.GET("/packs/{id}", { params: { path: { id } } }))).toBe(
      "404 not_found",
    );
  });

  function saveDraft(id: string, revision: number) {
    return api.PUT("/packs/{id}", { params: { path: { id } }, body: { ...definition, revision } });
  }
});
