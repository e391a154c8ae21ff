import type {
  ConfigPack,
  HistoryEntry,
  Invitation,
  Location,
  LogRecord,
  Photo,
  Project,
  User,
} from "@rockhead/api-client";

import type { Mail } from "../node/server/mailbox";

export interface StoredAccount {
  readonly user: User;
  password: string;
}

export interface StoredInvitation {
  readonly invitation: Invitation;
  readonly organization: Pick<User, "orgId" | "orgName">;
  readonly code: string;
}

/** Newest first. */
export type PackVersions = [ConfigPack, ...ConfigPack[]];

export type SyncedRow = Location | LogRecord | Photo;

export interface Mutation<Row> {
  readonly mutationId: string;
  readonly before: Row | null;
  readonly after: Row;
}

export type RowTable<Row> = Map<string, { readonly row: Row; readonly version: number }>;

export interface StoredProject {
  readonly project: Omit<Project, "packName" | "latestPackVersion" | "participants">;
  readonly locations: RowTable<Location>;
  readonly records: RowTable<LogRecord>;
  readonly photos: RowTable<Photo>;
  readonly checkpoints: Set<string>;
  readonly historyByMutationId: Map<string, HistoryEntry>;
}

interface PhotoFile {
  readonly projectId: string;
  readonly filePath: string;
  readonly contentType: string;
}

interface Dependencies {
  readonly photoDirectory: string;
  sendMail(mail: Mail): Promise<void>;
}

/** Everything that the stand-in server holds. A map's key is the id unless its name says otherwise. */
export interface State extends Dependencies {
  readonly accounts: StoredAccount[];
  readonly accountsByAccessToken: Map<string, StoredAccount>;
  readonly accountsByRefreshToken: Map<string, StoredAccount>;
  readonly accountsByResetCode: Map<string, StoredAccount>;
  readonly invitations: Map<string, StoredInvitation>;
  readonly packs: Map<string, PackVersions>;
  readonly projects: Map<string, StoredProject>;
  readonly photoFiles: Map<string, PhotoFile>;
  readonly changeListeners: Set<(storedProject: StoredProject) => void>;
}

export function createState(dependencies: Dependencies): State {
  return {
    ...dependencies,
    accounts: [],
    accountsByAccessToken: new Map(),
    accountsByRefreshToken: new Map(),
    accountsByResetCode: new Map(),
    invitations: new Map(),
    packs: new Map(),
    projects: new Map(),
    photoFiles: new Map(),
    changeListeners: new Set(),
  };
}
