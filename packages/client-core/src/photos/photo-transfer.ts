import { type ApiClient, type Photo, unwrapResponse } from "@rockhead/api-client";
import { strToU8 } from "fflate";

import { stripDeviceFields } from "../storage";
import { assertApiResponse } from "../sync";

/** Returns the `remoteId`. Idempotent, so it is safe to repeat after any failure. */
export async function uploadImage(
  api: ApiClient,
  photo: Photo,
  image: Uint8Array,
): Promise<string> {
  // An image cannot contain its own hash, and JSON cannot contain the CR LF before a delimiter.
  const boundary = photo.sha256;
  const response = await unwrapResponse(
    api.POST("/photos", {
      headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
      body: { metadata: JSON.stringify(stripDeviceFields(photo)), file: "" },
      bodySerializer: ({ metadata }) => encodeMultipartBody(boundary, metadata, image),
    }),
  );
  assertApiResponse(typeof response?.remoteId === "string", "POST /photos");
  return response.remoteId;
}

export async function downloadImage(api: ApiClient, remoteId: string): Promise<Uint8Array> {
  const params = { path: { id: remoteId } };
  return new Uint8Array(
    await unwrapResponse(api.GET("/photos/{id}", { params, parseAs: "arrayBuffer" })),
  );
}

/** `FormData` cannot be used, because React Native's `Blob` refuses binary parts. */
function encodeMultipartBody(boundary: string, metadata: string, image: Uint8Array): Uint8Array {
  const prefix = strToU8(
    [
      `--${boundary}`,
      'Content-Disposition: form-data; name="metadata"',
      "",
      metadata,
      `--${boundary}`,
      'Content-Disposition: form-data; name="file"; filename="photo.jpg"',
      "Content-Type: image/jpeg",
      "",
      "",
    ].join("\r\n"),
  );
  const suffix = strToU8(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(prefix.length + image.length + suffix.length);
  body.set(prefix);
  body.set(image, prefix.length);
  body.set(suffix, prefix.length + image.length);
  return body;
}
