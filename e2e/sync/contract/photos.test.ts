import { createHash } from "node:crypto";

import type { Photo } from "@rockhead/api-client";
import { buildLocation, buildPhoto } from "@rockhead/dev/fixtures/synced-rows";

import { createTestOrganization, type TestOrganization } from "../../support/server";
import { describeContract, getFailure } from "./describe-contract";

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x02, 0xff, 0xd9]);

describeContract((getServer) => {
  let organization: TestOrganization;
  let photo: Photo;

  beforeEach(async () => {
    organization = await createTestOrganization(getServer());
    const location = buildLocation((await organization.createProject()).id);
    await organization.pushRows(location.projectId, { locations: [location] });
    photo = buildPhoto(location, { sha256: createHash("sha256").update(JPEG_BYTES).digest("hex") });
  });

  test("an uploaded image downloads unchanged", async () => {
    await uploadImage(JPEG_BYTES);

    const { data, response } = await downloadImage();

    expect(response.headers.get("Content-Type")).toBe("image/jpeg");
    expect(new Uint8Array(data!)).toEqual(JPEG_BYTES);
  });

  test("an upload sets the remoteId of its row", async () => {
    await organization.pushRows(photo.projectId, { photos: [photo] });

    const { data } = await uploadImage(JPEG_BYTES);

    expect((await organization.pullRows(photo.projectId)).photos).toMatchObject([data!]);
  });

  test("a row pushed after its upload gets the remoteId", async () => {
    const { data } = await uploadImage(JPEG_BYTES);

    await organization.pushRows(photo.projectId, { photos: [photo] });

    expect((await organization.pullRows(photo.projectId)).photos).toMatchObject([data!]);
  });

  test("an image that does not match its SHA-256 is refused", async () => {
    expect(await getFailure(uploadImage(JPEG_BYTES.slice(0, 6)))).toBe("400 invalid_request");
  });

  test("an image that was never uploaded is not found", async () => {
    expect(await getFailure(downloadImage())).toBe("404 not_found");
  });

  test("a non-member cannot download an image", async () => {
    await uploadImage(JPEG_BYTES);
    const nonMember = await organization.addMember("engineer");

    expect(await getFailure(downloadImage(nonMember))).toBe("403 project_forbidden");
  });

  function uploadImage(image: Uint8Array<ArrayBuffer>) {
    const form = new FormData();
    form.append("metadata", JSON.stringify(photo));
    form.append("file", new File([image], "photo.jpg", { type: "image/jpeg" }));
    return organization.admin.api.POST("/photos", { body: form as never });
  }

  function downloadImage({ api } = organization.admin) {
    return api.GET("/photos/{id}", { params: { path: { id: photo.id } }, parseAs: "arrayBuffer" });
  }
});
