import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import {
  unwrapResponse,
  type ApiClient,
  type Location,
  type LogRecord,
} from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { buildPushRequest, pullRows, pushRows } from "@rockhead/dev/node/api/project-rows";

import { createTestOrganization, type TestOrganization } from "../../support/server";
import { describeContract, getFailure } from "./describe-contract";

describeContract((getServer) => {
  let organization: TestOrganization;
  let api: ApiClient;
  let projectId: string;
  let location: Location;
  let record: LogRecord;

  beforeAll(async () => {
    organization = await createTestOrganization(getServer());
    api = organization.admin.api;
  });

  beforeEach(async () => {
    projectId = (await organization.createProject({ code: randomUUID().slice(0, 8) })).id;
    location = buildLocation(projectId);
    record = buildRecord(location);
  });

  test("pushed rows are pulled with the sender as their author", async () => {
    await pushRows(api, projectId, { locations: [location], records: [record] });

    const serverFields = { updatedBy: organization.admin.user.id, updatedAt: expect.any(String) };
    expect(await pullRows(api, projectId)).toMatchObject({
      locations: [{ ...location, ...serverFields }],
      records: [{ ...record, ...serverFields }],
      cursor: 2,
    });
  });

  test("a pull returns only the rows changed after its cursor", async () => {
    await pushRows(api, projectId, { locations: [location], records: [record] });
    const { cursor } = await pullRows(api, projectId);

    await editRecord({ deleted: true });

    expect(await pullRows(api, projectId, cursor)).toMatchObject({
      locations: [],
      records: [{ id: record.id, deleted: true }],
    });
  });

  test("a repeated mutation is accepted and changes nothing", async () => {
    const body = buildPushRequest(projectId, { locations: [location] });
    const { checkpoint } = await unwrapResponse(api.POST("/sync/push", { body }));

    const response = await unwrapResponse(api.POST("/sync/push", { body }));

    expect(response).toEqual({ acceptedCount: 1, rejections: [], conflicts: [], checkpoint });
  });

  test("a gzipped push is accepted", async () => {
    const request = api.POST("/sync/push", {
      body: buildPushRequest(projectId, { locations: [location] }),
      bodySerializer: (body) => gzipSync(JSON.stringify(body)),
      headers: { "Content-Encoding": "gzip" },
    });

    expect((await unwrapResponse(request)).acceptedCount).toBe(1);
  });

  test("the project list has the cursor and checkpoint of the last write", async () => {
    await pushRows(api, projectId, { locations: [location] });

    const { cursor, checkpoint } = await pullRows(api, projectId);

    expect(await unwrapResponse(api.GET("/projects"))).toContainEqual(
      expect.objectContaining({ id: projectId, latestCursor: cursor, checkpoint }),
    );
  });

  test("an unknown checkpoint is refused", async () => {
    const query = { projectId, checkpoint: randomUUID() };

    expect(await getFailure(api.GET("/sync/pull", { params: { query } }))).toBe(
      "409 checkpoint_unknown",
    );
  });

  test("a non-member can neither push nor pull", async () => {
    const nonMember = await organization.addMember("driller");
    const expectedError = { status: 403, code: "project_forbidden" };

    await expect(
      pushRows(nonMember.api, projectId, { locations: [location] }),
    ).rejects.toMatchObject(expectedError);
    await expect(pullRows(nonMember.api, projectId)).rejects.toMatchObject(expectedError);
  });

  test("a row's history lists its changes, the latest first", async () => {
    await pushRows(api, projectId, { locations: [location], records: [record] });
    await editRecord({ values: { ...record.values, description: "Stiff grey CLAY" } });

    const { entries } = await unwrapResponse(
      api.GET("/projects/{id}/history", {
        params: { path: { id: projectId }, query: { rowId: record.id } },
      }),
    );

    const change = {
      path: "values.description",
      before: record.values.description,
      after: "Stiff grey CLAY",
      isApplied: true,
    };
    expect(entries).toMatchObject([
      { userId: organization.admin.user.id, isCreation: false, changes: [change] },
      { isCreation: true },
    ]);
  });

  async function editRecord(changes: Partial<LogRecord>): Promise<void> {
    const after = { ...record, ...changes, updatedAt: new Date().toISOString() };
    const records = [{ mutationId: randomUUID(), before: record, after }];
    await unwrapResponse(
      api.POST("/sync/push", { body: { ...buildPushRequest(projectId, {}), records } }),
    );
  }
});
