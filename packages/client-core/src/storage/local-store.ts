import type { RowType } from "@rockhead/api-client";

import { createDatabase, type Database, type SqlConnection } from "../database";
import type { Clock, GenerateId, Unsubscribe } from "../platform";
import { runMigrations } from "./migrations/run-migrations";
import {
  type ConflictRepository,
  createConflictRepository,
} from "./repositories/conflict-repository";
import { createDraftRepository, type DraftRepository } from "./repositories/draft-repository";
import {
  createLocationRepository,
  type LocationRepository,
} from "./repositories/location-repository";
import { createOutboxRepository, type OutboxRepository } from "./repositories/outbox-repository";
import { createPackRepository, type PackRepository } from "./repositories/pack-repository";
import { createPhotoRepository, type PhotoRepository } from "./repositories/photo-repository";
import { createProjectRepository, type ProjectRepository } from "./repositories/project-repository";
import { createRecordRepository, type RecordRepository } from "./repositories/record-repository";
import {
  createRejectionRepository,
  type RejectionRepository,
} from "./repositories/rejection-repository";
import {
  createReplicationRepository,
  type ReplicationRepository,
} from "./repositories/replication-repository";
import { createReviewRepository, type ReviewRepository } from "./repositories/review-repository";
import {
  createSyncLogRepository,
  type SyncLogRepository,
} from "./repositories/sync-log-repository";
import type { RowChange } from "./row-types";
import type { ChangeSource, StoreContext } from "./store-context";
import { deleteRow, type Deletion, undoDeletion } from "./writes/soft-delete";
import { writeChanges } from "./writes/write-changes";

export interface LocalStoreOptions {
  readonly connection: SqlConnection;
  readonly clock: Clock;
  readonly generateId: GenerateId;
  readonly userId: string;
}

type ChangeListener = (source: ChangeSource) => void;

/** One user's data on this device. */
export interface LocalStore {
  readonly projects: ProjectRepository;
  readonly packs: PackRepository;
  readonly locations: LocationRepository;
  readonly records: RecordRepository;
  readonly photos: PhotoRepository;
  readonly drafts: DraftRepository;
  readonly conflicts: ConflictRepository;
  readonly rejections: RejectionRepository;
  readonly review: ReviewRepository;
  readonly syncLogs: SyncLogRepository;
  readonly outbox: OutboxRepository;
  readonly replication: ReplicationRepository;
  /** For modules that have their own tables. Writes through it notify no listener. */
  readonly database: Database;
  /**
   * Saves all of `changes` or none, and sets `updatedAt` and `updatedBy`. Only the fields that
   * differ between `before` and `after` are written, so values pulled meanwhile are kept.
   */
  saveChanges(changes: readonly RowChange[]): Promise<void>;
  /** Soft-deletes a row together with its records and photos. */
  deleteRow(rowType: RowType, rowId: string): Promise<Deletion>;
  undoDeletion(deletion: Deletion): Promise<void>;
  /** Calls `listener` after each committed change of rows or sync state. */
  subscribe(listener: ChangeListener): Unsubscribe;
  close(): Promise<void>;
}

/** Migrates the database and takes ownership of `options.connection`. */
export async function openLocalStore(options: LocalStoreOptions): Promise<LocalStore> {
  const database = createDatabase(options.connection);
  try {
    await options.connection.runScript(
      "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY",
    );
    await runMigrations(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return createLocalStore(database, options);
}

function createLocalStore(
  database: Database,
  { clock, generateId, userId }: LocalStoreOptions,
): LocalStore {
  const listeners = new Set<ChangeListener>();
  const commitChange: StoreContext["commitChange"] = async (source, operation) => {
    const result = await database.runTransaction(operation);
    for (const listener of listeners) listener(source);
    return result;
  };
  const context: StoreContext = { database, clock, generateId, userId, commitChange };

  return {
    projects: createProjectRepository(context),
    packs: createPackRepository(context),
    locations: createLocationRepository(context),
    records: createRecordRepository(context),
    photos: createPhotoRepository(context),
    drafts: createDraftRepository(context),
    conflicts: createConflictRepository(context),
    rejections: createRejectionRepository(context),
    review: createReviewRepository(context),
    syncLogs: createSyncLogRepository(context),
    outbox: createOutboxRepository(context),
    replication: createReplicationRepository(context),
    database,
    saveChanges: (changes) =>
      commitChange("user", (transaction) => writeChanges(context, transaction, changes)),
    deleteRow: (rowType, rowId) => deleteRow(context, rowType, rowId),
    undoDeletion: (deletion) => undoDeletion(context, deletion),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => database.close(),
  };
}
