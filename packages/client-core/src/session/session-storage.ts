import type { User } from "@rockhead/api-client";

import type { SessionLock, SessionOptions, UnsentWork } from "./session-types";

const SESSION_KEY = "session";
const LOCK_KEY = "sessionLock";
const UNSENT_WORK_KEY = "unsentWork";

type Stores = Pick<SessionOptions, "secureStore" | "settingsStore">;

export interface SavedSession {
  readonly user: User;
  /** When the server last issued tokens. Any later request was within an hour of it. */
  readonly lastContactAt: string;
  readonly refreshToken: string;
}

export async function loadSession({
  secureStore,
  settingsStore,
}: Stores): Promise<SavedSession | null> {
  const json = await settingsStore.getItem(SESSION_KEY);
  if (!json) return null;
  const { user, lastContactAt } = JSON.parse(json) as Omit<SavedSession, "refreshToken">;
  const refreshToken = await secureStore.getItem(getTokenKey(user.id));
  return refreshToken ? { user, lastContactAt, refreshToken } : null;
}

export async function saveSession(
  { secureStore, settingsStore }: Stores,
  { user, lastContactAt, refreshToken }: SavedSession,
): Promise<void> {
  await secureStore.setItem(getTokenKey(user.id), refreshToken);
  await settingsStore.setItem(SESSION_KEY, JSON.stringify({ user, lastContactAt }));
}

/** Without `userId`, the token stays in `secureStore`, where no later launch looks for it. */
export async function deleteSession(
  { secureStore, settingsStore }: Stores,
  userId: string | undefined,
): Promise<void> {
  await settingsStore.removeItem(SESSION_KEY);
  if (userId) await secureStore.removeItem(getTokenKey(userId));
}

export async function loadLock({ settingsStore }: Stores): Promise<SessionLock | null> {
  return JSON.parse((await settingsStore.getItem(LOCK_KEY)) ?? "null");
}

export function saveLock({ settingsStore }: Stores, lock: SessionLock | null): Promise<void> {
  return settingsStore.setItem(LOCK_KEY, JSON.stringify(lock));
}

export async function loadUnsentWork({ settingsStore }: Stores): Promise<UnsentWork[]> {
  return JSON.parse((await settingsStore.getItem(UNSENT_WORK_KEY)) ?? "[]");
}

/** A count stays right until `user` signs in again, because nobody else opens that database. */
export async function saveUnsentWork(
  stores: Stores,
  { id: userId, email, displayName }: User,
  pendingCount: number,
): Promise<void> {
  const entries = (await loadUnsentWork(stores)).filter((entry) => entry.userId !== userId);
  if (pendingCount > 0) entries.push({ userId, email, displayName, pendingCount });
  await stores.settingsStore.setItem(UNSENT_WORK_KEY, JSON.stringify(entries));
}

/** The key names the user, so an interrupted write cannot pair one user with another's token. */
function getTokenKey(userId: string): string {
  return `refreshToken.${userId}`;
}
