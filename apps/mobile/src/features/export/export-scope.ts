import { listLocationOutlines, type LocationOutline } from "@rockhead/client-core/locations";
import type { LocalStore } from "@rockhead/client-core/storage";

import { type ProjectScope, readProjectScope } from "../../queries/scopes";

export interface ExportScope extends ProjectScope {
  readonly locations: readonly LocationOutline[];
}

export async function readExportScope(
  store: LocalStore,
  projectId: string,
): Promise<ExportScope | null> {
  const scope = await readProjectScope(store, projectId);
  return scope && { ...scope, locations: await listLocationOutlines(store, projectId) };
}
