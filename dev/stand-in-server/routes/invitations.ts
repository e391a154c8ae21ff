import { randomUUID } from "node:crypto";

import type {
  AcceptInvitationRequest,
  CreateInvitationRequest,
  Invitation,
  Session,
  User,
} from "@rockhead/api-client";
import { addDays } from "date-fns/addDays";
import type { Context, Hono } from "hono";

import {
  createSession,
  findAccount,
  generateCode,
  normalizeCode,
  normalizeEmail,
  requireStrongPassword,
} from "../accounts";
import { requireAdmin } from "../authorization";
import { createHttpError } from "../errors";
import { readJsonBody } from "../request-body";
import type { State, StoredInvitation } from "../state";
import { assignProjects } from "./users";

const VALIDITY_DAYS = 7;

export function addInvitationRoutes(app: Hono, state: State): void {
  app.get("/invitations", (context) => {
    const { orgId } = requireAdmin(state, context);
    const invitations = [...state.invitations.values()]
      .filter(({ organization }) => organization.orgId === orgId)
      .map(({ invitation }) => invitation);
    return context.json(invitations);
  });

  app.post("/invitations", async (context) => {
    const { orgId, orgName } = requireAdmin(state, context);
    const body = await readJsonBody<CreateInvitationRequest>(context, "email", "role");
    const storedInvitation = storeInvitation(state, { orgId, orgName }, body);
    return context.json(await mailInvitation(state, context, storedInvitation), 201);
  });

  app.post("/invitations/:id/resend", async (context) => {
    const { organization, invitation } = requireInvitation(state, context);
    const storedInvitation = storeInvitation(state, organization, invitation);
    return context.json(await mailInvitation(state, context, storedInvitation));
  });

  app.delete("/invitations/:id", (context) => {
    state.invitations.delete(requireInvitation(state, context).invitation.id);
    return context.body(null, 204);
  });

  app.post("/invitations/accept", async (context) => {
    const body = await readJsonBody<AcceptInvitationRequest>(
      context,
      "code",
      "displayName",
      "password",
    );
    return context.json(acceptInvitation(state, body));
  });
}

/** Stores an invitation with a new code, replacing the organization's earlier one for `email`. */
export function storeInvitation(
  state: State,
  organization: StoredInvitation["organization"],
  { email, role, projectIds = [] }: CreateInvitationRequest,
): StoredInvitation {
  requireUnusedEmail(state, email);
  const earlierInvitation = [...state.invitations.values()].find(
    (stored) =>
      stored.organization.orgId === organization.orgId &&
      stored.invitation.email === normalizeEmail(email),
  );
  const id = earlierInvitation?.invitation.id ?? randomUUID();
  const now = new Date();
  const invitation: Invitation = {
    id,
    email: normalizeEmail(email),
    role,
    projectIds,
    createdAt: now.toISOString(),
    sentAt: now.toISOString(),
    expiresAt: addDays(now, VALIDITY_DAYS).toISOString(),
  };
  const storedInvitation = { invitation, organization, code: generateCode() };
  state.invitations.set(id, storedInvitation);
  return storedInvitation;
}

function acceptInvitation(state: State, request: AcceptInvitationRequest): Session {
  const { displayName, password } = request;
  requireStrongPassword(password);
  const match = [...state.invitations.values()].find(
    ({ code }) => code === normalizeCode(request.code),
  );
  if (!match) throw createHttpError(400, "invalid_code", "code is unknown or used");
  const { id, email, role, projectIds } = match.invitation;
  requireUnusedEmail(state, email);

  const user: User = {
    ...match.organization,
    id: randomUUID(),
    email,
    role,
    displayName,
    isActive: true,
  };
  const account = { user, password };
  state.accounts.push(account);
  state.invitations.delete(id);
  assignProjects(state, user, projectIds);
  return createSession(state, account);
}

async function mailInvitation(
  state: State,
  context: Context,
  { invitation, organization, code }: StoredInvitation,
): Promise<Invitation> {
  const text = new URL(`/accept-invitation?code=${code}`, context.req.url).href;
  await state.sendMail({ to: invitation.email, subject: `Join ${organization.orgName}`, text });
  return invitation;
}

function requireInvitation(state: State, context: Context): StoredInvitation {
  const { orgId } = requireAdmin(state, context);
  const storedInvitation = state.invitations.get(context.req.param("id") ?? "");
  if (storedInvitation?.organization.orgId !== orgId) {
    throw createHttpError(404, "not_found", "the invitation does not exist");
  }
  return storedInvitation;
}

function requireUnusedEmail(state: State, email: string): void {
  if (findAccount(state, email)) throw createHttpError(409, "email_in_use", `${email} is in use`);
}
