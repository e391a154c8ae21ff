import type { ErrorBody, HttpTransport } from "@rockhead/api-client";

import type { TokenSource } from "./token-source";

/** Sends the bearer token, and repeats a request once after a 401. */
export function createAuthenticatedTransport(
  transport: HttpTransport,
  tokenSource: TokenSource,
): HttpTransport {
  function sendRequest(request: Request, accessToken: string): Promise<Response> {
    request.headers.set("Authorization", `Bearer ${accessToken}`);
    return transport(request);
  }

  return async (request) => {
    const accessToken = await tokenSource.getAccessToken();
    const response = await sendRequest(request.clone(), accessToken);
    if (response.status === 401) {
      return sendRequest(request, await tokenSource.refreshAccessToken(accessToken));
    }
    // A refresh returns the user, and with it the role that the server now applies.
    if (await isRoleRefusal(response)) await tokenSource.refreshAccessToken(accessToken);
    return response;
  };
}

async function isRoleRefusal(response: Response): Promise<boolean> {
  if (response.status !== 403) return false;
  const body: Partial<ErrorBody> | null = await response
    .clone()
    .json()
    .catch(() => null);
  return body?.code === "admin_required";
}
