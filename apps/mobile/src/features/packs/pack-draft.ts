import type { ConfigPack, PackDefinition } from "@rockhead/api-client";
import { areDefinitionsEqual, type PackEdit, toPackDefinition } from "@rockhead/domain/pack-edits";

/** What the server holds of one pack. */
export interface PackHistory {
  /** The saved draft if there is one, or else the newest published version. */
  readonly latest: ConfigPack;
  /** Oldest first. */
  readonly publishedVersions: readonly ConfigPack[];
}

/** Changes that exist only on this device. */
export interface LocalEdits {
  /** The server's definition when the first change was made. */
  readonly base: PackDefinition;
  readonly definition: PackDefinition;
}

export interface PackDraft extends PackHistory {
  readonly localEdits: LocalEdits | null;
}

export function getLocalEditsKey(packId: string): string {
  return `pack/${packId}`;
}

/** Drops `localEdits` if the server already has them, as after a save whose response was lost. */
export function createPackDraft(
  { latest, publishedVersions }: PackHistory,
  localEdits: LocalEdits | null,
): PackDraft {
  const isSaved = localEdits !== null && areDefinitionsEqual(localEdits.definition, latest);
  return { latest, publishedVersions, localEdits: isSaved ? null : localEdits };
}

export function getDefinition({ localEdits, latest }: PackDraft): PackDefinition {
  return localEdits?.definition ?? latest;
}

export function getNextVersion({ latest }: PackHistory): number {
  return latest.status === "draft" ? latest.version : latest.version + 1;
}

/** Whether saving would overwrite changes that another admin made. */
export function isDraftStale({ localEdits, latest }: PackDraft): boolean {
  return localEdits !== null && !areDefinitionsEqual(localEdits.base, latest);
}

export function applyEdit(draft: PackDraft, edit: PackEdit): PackDraft {
  return createPackDraft(draft, {
    base: draft.localEdits?.base ?? draft.latest,
    definition: edit(toPackDefinition(getDefinition(draft))),
  });
}

/** Lets the local edits replace what the server has. */
export function rebaseDraft(draft: PackDraft): PackDraft {
  return createPackDraft(draft, { base: draft.latest, definition: getDefinition(draft) });
}

/** Takes `savedPack` as the response to `sentDefinition`. Edits made since sending stay local. */
export function acknowledgeSave(
  draft: PackDraft,
  sentDefinition: PackDefinition,
  savedPack: ConfigPack,
): PackDraft {
  const definition = getDefinition(draft);
  const newVersions = savedPack.status === "published" ? [savedPack] : [];
  return createPackDraft(
    { latest: savedPack, publishedVersions: [...draft.publishedVersions, ...newVersions] },
    definition === sentDefinition ? null : { base: savedPack, definition },
  );
}
