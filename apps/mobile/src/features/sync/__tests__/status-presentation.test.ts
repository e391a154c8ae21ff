import { describeSyncError, type StatusInput, summarizeStatus } from "../status-presentation";

const IDLE: StatusInput = {
  sync: { phase: "idle", progress: null, lastError: null },
  uploads: { progress: null, lastError: null },
  pending: { rowCount: 0, photoCount: 0, photoByteSize: 0 },
  blockedCount: 0,
  isOnline: true,
};
const PROGRESS = { completedCount: 3, totalCount: 8 };
const ONE_PHOTO = { ...IDLE.pending, photoCount: 1 };
const FAILED_UPLOAD = { progress: null, lastError: "internal" } as const;

test.each<[string, string, Partial<StatusInput>]>([
  ["nothing waits", "Everything is synced", {}],
  ["only a photo waits", "1 pending", { pending: ONE_PHOTO }],
  ["rows and a photo wait", "4 pending", { pending: { ...ONE_PHOTO, rowCount: 3 } }],
  ["the device is offline", "Nothing to send", { isOnline: false }],
  ["the last sync failed", "Nothing to send", { sync: { ...IDLE.sync, lastError: "internal" } }],
  ["a sync has started", "Checking for changes", { sync: { ...IDLE.sync, phase: "projects" } }],
  ["a push is running", "Sending records", { sync: { ...IDLE.sync, phase: "push" } }],
  [
    "a pull runs during uploads",
    "Uploading photos",
    { sync: { ...IDLE.sync, phase: "pull" }, uploads: { ...IDLE.uploads, progress: PROGRESS } },
  ],
  ["the photo that failed was deleted", "Everything is synced", { uploads: FAILED_UPLOAD }],
])("when %s, the title is %s", (_, expectedTitle, input) => {
  expect(summarizeStatus({ ...IDLE, ...input }).title).toBe(expectedTitle);
});

test("the message for a corrupt database does not claim that unsent work is safe", () => {
  expect(describeSyncError("storage_corrupt")).not.toContain("work is safe");
});

test("a failed upload is reported although the records synced", () => {
  expect(summarizeStatus({ ...IDLE, pending: ONE_PHOTO, uploads: FAILED_UPLOAD }).errorCode).toBe(
    "internal",
  );
});

test.each(["connection", "storage_full", "device", "limit_exceeded", "not_found"] as const)(
  "the message for %s says once that the work is safe",
  (code) => {
    expect(describeSyncError(code).match(/work is safe/g)).toHaveLength(1);
  },
);
