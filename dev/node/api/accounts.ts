import {
  createApiClient,
  unwrapResponse,
  type ApiClient,
  type Role,
  type Session,
} from "@rockhead/api-client";

import type { Backend } from "../server/backend";
import { extractOneTimeCode } from "../server/mailbox";

interface Credentials {
  readonly email: string;
  readonly password: string;
}

export interface Login extends Credentials {
  readonly role: Role;
  readonly displayName: string;
}

/** A signed-in user. `api` sends their access token. */
export interface Account extends Credentials, Session {
  readonly api: ApiClient;
}

/** A client on Node's fetch, anonymous unless `accessToken` is given. */
export function createNodeApiClient(serverUrl: string, accessToken?: string): ApiClient {
  return createApiClient(serverUrl, (request) => {
    if (accessToken) request.headers.set("Authorization", `Bearer ${accessToken}`);
    return fetch(request);
  });
}

export async function signIn(backend: Backend, { email, password }: Credentials): Promise<Account> {
  const session = await unwrapResponse(
    createNodeApiClient(backend.url).POST("/auth/sign-in", { body: { email, password } }),
  );
  return buildAccount(backend, session, password);
}

export async function createOrganizationAdmin(
  backend: Backend,
  organizationName: string,
  login: Login,
): Promise<Account> {
  const code = await backend.createOrganization(organizationName, login.email);
  return acceptInvitation(backend, code, login);
}

/** Invites `login` as `admin` and accepts the invitation with the mailed code. */
export async function createMember(
  backend: Backend,
  admin: Account,
  login: Login,
  projectIds: string[] = [],
): Promise<Account> {
  const { email, role } = login;
  await unwrapResponse(admin.api.POST("/invitations", { body: { email, role, projectIds } }));
  return acceptInvitation(backend, extractOneTimeCode(await backend.takeMail(email)), login);
}

export async function acceptInvitation(
  backend: Backend,
  code: string,
  login: Login,
): Promise<Account> {
  const { displayName, password } = login;
  const session = await unwrapResponse(
    createNodeApiClient(backend.url).POST("/invitations/accept", {
      body: { code, displayName, password },
    }),
  );
  return buildAccount(backend, session, password);
}

function buildAccount(backend: Backend, session: Session, password: string): Account {
  const api = createNodeApiClient(backend.url, session.accessToken);
  return { ...session, email: session.user.email, password, api };
}
