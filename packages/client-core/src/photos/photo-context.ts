import type { ApiClient } from "@rockhead/api-client";

import type { GenerateId } from "../platform";
import type { LocalStore } from "../storage";
import type { PhotoPlatform } from "./photo-platform";

export interface PhotoContext extends PhotoPlatform {
  readonly api: ApiClient;
  readonly store: LocalStore;
  readonly generateId: GenerateId;
  readonly userId: string;
}
