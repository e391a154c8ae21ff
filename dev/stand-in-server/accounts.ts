import { randomBytes, randomUUID } from "node:crypto";

import type { Session, User } from "@rockhead/api-client";

import { createHttpError } from "./errors";
import type { State, StoredAccount } from "./state";

const MIN_PASSWORD_LENGTH = 8;

export function findAccount(state: State, email: string): StoredAccount | undefined {
  return state.accounts.find(({ user }) => user.email === normalizeEmail(email));
}

export function listUsers(state: State, orgId: string): User[] {
  return state.accounts.map(({ user }) => user).filter((user) => user.orgId === orgId);
}

export function createSession(
  state: State,
  account: StoredAccount,
  refreshToken: string = randomUUID(),
): Session {
  const accessToken = randomUUID();
  state.accountsByAccessToken.set(accessToken, account);
  state.accountsByRefreshToken.set(refreshToken, account);
  return { accessToken, refreshToken, user: account.user };
}

/** Deletes the tokens and reset codes of `account`. */
export function revokeSecrets(state: State, account: StoredAccount): void {
  const { accountsByAccessToken, accountsByRefreshToken, accountsByResetCode } = state;
  for (const owners of [accountsByAccessToken, accountsByRefreshToken, accountsByResetCode]) {
    for (const [secret, owner] of owners) if (owner === account) owners.delete(secret);
  }
}

export function requireStrongPassword(password: string): void {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw createHttpError(400, "weak_password", `password needs ${MIN_PASSWORD_LENGTH} characters`);
  }
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function generateCode(): string {
  return normalizeCode(randomBytes(6).toString("hex"));
}

/** Upper case, in hyphenated groups of four. */
export function normalizeCode(code: string): string {
  const characters = code.toUpperCase().replace(/[\s-]/g, "");
  return characters.replace(/.{4}(?!$)/g, "$&-");
}
