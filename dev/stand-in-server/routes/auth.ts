import type {
  ConfirmPasswordResetRequest,
  PasswordResetRequest,
  RefreshTokenRequest,
  SignInRequest,
} from "@rockhead/api-client";
import type { Hono } from "hono";

import {
  createSession,
  findAccount,
  generateCode,
  normalizeCode,
  requireStrongPassword,
  revokeSecrets,
} from "../accounts";
import { createHttpError } from "../errors";
import { readJsonBody } from "../request-body";
import type { State } from "../state";

/** Tokens neither expire nor rotate. */
export function addSessionRoutes(app: Hono, state: State): void {
  app.post("/auth/sign-in", async (context) => {
    const { email, password } = await readJsonBody<SignInRequest>(context, "email", "password");
    const account = findAccount(state, email);
    if (account?.password !== password || !account.user.isActive) {
      throw createHttpError(401, "invalid_credentials", "email or password is wrong");
    }
    return context.json(createSession(state, account));
  });

  app.post("/auth/refresh", async (context) => {
    const { refreshToken } = await readJsonBody<RefreshTokenRequest>(context, "refreshToken");
    const account = state.accountsByRefreshToken.get(refreshToken);
    if (!account) throw createHttpError(401, "unauthenticated", "refreshToken is not valid");
    return context.json(createSession(state, account, refreshToken));
  });

  app.post("/auth/sign-out", async (context) => {
    const { refreshToken } = await readJsonBody<RefreshTokenRequest>(context, "refreshToken");
    state.accountsByRefreshToken.delete(refreshToken);
    return context.body(null, 204);
  });
}

export function addPasswordResetRoutes(app: Hono, state: State): void {
  app.post("/auth/password-reset", async (context) => {
    const { email } = await readJsonBody<PasswordResetRequest>(context, "email");
    const account = findAccount(state, email);
    if (account?.user.isActive) {
      const code = generateCode();
      state.accountsByResetCode.set(code, account);
      const text = new URL(`/reset-password?code=${code}`, context.req.url).href;
      await state.sendMail({ to: account.user.email, subject: "Reset your password", text });
    }
    return context.body(null, 204);
  });

  app.post("/auth/password-reset/confirm", async (context) => {
    const body = await readJsonBody<ConfirmPasswordResetRequest>(context, "code", "password");
    requireStrongPassword(body.password);
    const account = state.accountsByResetCode.get(normalizeCode(body.code));
    if (!account) throw createHttpError(400, "invalid_code", "code is unknown or used");
    account.password = body.password;
    revokeSecrets(state, account);
    return context.json(createSession(state, account));
  });
}
