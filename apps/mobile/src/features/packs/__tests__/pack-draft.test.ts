import type { ConfigPack } from "@rockhead/api-client";
import { buildPack } from "@rockhead/dev/fixtures/pack-definitions";

import {
  acknowledgeSave,
  applyEdit,
  createPackDraft,
  getDefinition,
  getNextVersion,
  isDraftStale,
  type PackDraft,
  rebaseDraft,
} from "../pack-draft";

const SERVER_PACK: ConfigPack = {
  ...buildPack([]),
  id: "pack",
  orgId: "org",
  version: 1,
  revision: 0,
  status: "draft",
  publishedAt: null,
};
const CLEAN_DRAFT = createPackDraft({ latest: SERVER_PACK, publishedVersions: [] }, null);

function renamePack(draft: PackDraft, name: string) {
  return applyEdit(draft, (pack) => ({ ...pack, name }));
}

function reloadDraft({ localEdits }: PackDraft, serverChanges: Partial<ConfigPack>) {
  const latest = { ...SERVER_PACK, revision: 1, ...serverChanges };
  return createPackDraft({ latest, publishedVersions: [] }, localEdits);
}

test("an edited definition carries none of the server's metadata", () => {
  expect(getDefinition(renamePack(CLEAN_DRAFT, "Mine"))).toStrictEqual({
    ...buildPack([]),
    name: "Mine",
  });
});

test("reversing an edit leaves nothing to save", () => {
  expect(renamePack(renamePack(CLEAN_DRAFT, "Mine"), SERVER_PACK.name).localEdits).toBeNull();
});

test("another admin's change makes the draft stale and keeps the local edits", () => {
  const draft = reloadDraft(renamePack(CLEAN_DRAFT, "Mine"), { name: "Theirs" });

  expect([isDraftStale(draft), getDefinition(draft).name]).toEqual([true, "Mine"]);
});

test("a further edit leaves a stale draft stale", () => {
  const draft = reloadDraft(renamePack(CLEAN_DRAFT, "Mine"), { name: "Theirs" });

  expect(isDraftStale(renamePack(draft, "Still mine"))).toBe(true);
});

test("rebasing keeps the local edits and lets them be saved", () => {
  const draft = rebaseDraft(reloadDraft(renamePack(CLEAN_DRAFT, "Mine"), { name: "Theirs" }));

  expect([isDraftStale(draft), getDefinition(draft).name]).toEqual([false, "Mine"]);
});

test("another admin publishing the unchanged base is no conflict", () => {
  expect(isDraftStale(reloadDraft(renamePack(CLEAN_DRAFT, "Mine"), { status: "published" }))).toBe(
    false,
  );
});

test("edits that the server already has count as saved", () => {
  expect(reloadDraft(renamePack(CLEAN_DRAFT, "Mine"), { name: "Mine" }).localEdits).toBeNull();
});

test("a save clears the edits even if the server trimmed the name", () => {
  const draft = renamePack(CLEAN_DRAFT, "Mine ");

  const savedDraft = acknowledgeSave(draft, getDefinition(draft), { ...SERVER_PACK, name: "Mine" });

  expect(savedDraft.localEdits).toBeNull();
});

test("an edit made during a save is kept", () => {
  const sentDraft = renamePack(CLEAN_DRAFT, "Sent");

  const draft = acknowledgeSave(renamePack(sentDraft, "Later"), getDefinition(sentDraft), {
    ...SERVER_PACK,
    name: "Sent",
  });

  expect([isDraftStale(draft), getDefinition(draft).name]).toEqual([false, "Later"]);
});

test("publishing adds a version and moves on to the next", () => {
  const publishedPack: ConfigPack = { ...SERVER_PACK, status: "published" };

  const draft = acknowledgeSave(CLEAN_DRAFT, SERVER_PACK, publishedPack);

  expect([draft.publishedVersions, getNextVersion(draft)]).toEqual([[publishedPack], 2]);
});
