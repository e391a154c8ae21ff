import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Photo, PhotoUploadResponse } from "@rockhead/api-client";
import type { Hono } from "hono";

import { requireProject, requireUser } from "../authorization";
import { createHttpError } from "../errors";
import { commitWrites, writeRow } from "../project-writes";
import type { State, StoredProject } from "../state";

export function addPhotoRoutes(app: Hono, state: State): void {
  app.post("/photos", async (context) => {
    const user = requireUser(state, context);
    const { metadata, file } = await context.req.parseBody();
    if (typeof metadata !== "string" || typeof file !== "object") {
      throw createHttpError(400, "invalid_request", "the parts metadata and file are required");
    }
    const photo = JSON.parse(metadata) as Photo;
    const storedProject = requireProject(state, user, photo.projectId);
    await storeImage(state, photo, file);
    setRemoteId(state, storedProject, photo.id);
    return context.json<PhotoUploadResponse>({ remoteId: photo.id });
  });

  app.get("/photos/:id", async (context) => {
    const user = requireUser(state, context);
    const photoFile = state.photoFiles.get(context.req.param("id"));
    if (!photoFile) throw createHttpError(404, "not_found", "the photo has no uploaded image");
    requireProject(state, user, photoFile.projectId);
    const image = new Uint8Array(await readFile(photoFile.filePath));
    return context.body(image, 200, { "Content-Type": photoFile.contentType });
  });
}

async function storeImage(
  state: State,
  { id, projectId, sha256 }: Photo,
  file: File,
): Promise<void> {
  const image = new Uint8Array(await file.arrayBuffer());
  if (createHash("sha256").update(image).digest("hex") !== sha256) {
    throw createHttpError(400, "invalid_request", "file does not match metadata.sha256");
  }
  const filePath = path.join(state.photoDirectory, sha256);
  await writeFile(filePath, image);
  state.photoFiles.set(id, { projectId, filePath, contentType: file.type });
}

/** A row that arrives after its image gets its `remoteId` when it is pushed. */
function setRemoteId(state: State, storedProject: StoredProject, photoId: string): void {
  const photo = storedProject.photos.get(photoId)?.row;
  if (!photo || photo.remoteId) return;
  writeRow(storedProject, storedProject.photos, { ...photo, remoteId: photoId });
  commitWrites(state, storedProject);
}
