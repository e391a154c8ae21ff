import createClient, { type Client } from "openapi-fetch";

import { ApiError, ConnectionError } from "./api-error";
import type { ErrorBody, paths } from "./generated/schema";

export type ApiClient = Client<paths>;
export type HttpTransport = (request: Request) => Promise<Response>;

interface ApiResponse<Body> {
  readonly data?: Body;
  readonly error?: unknown;
  readonly response: Response;
}

export function createApiClient(baseUrl: string, transport: HttpTransport): ApiClient {
  return createClient<paths>({ baseUrl, fetch: transport });
}

/** Resolves to the response body, or rejects with an `ApiError` or a `ConnectionError`. */
export async function unwrapResponse<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    if (cause instanceof ApiError || cause instanceof ConnectionError) throw cause;
    throw new ConnectionError("The request failed or its response is not JSON", { cause });
  });
  if (response.ok) return data as Body;
  if (isErrorBody(error)) throw new ApiError(response.status, error);
  throw new ConnectionError(`HTTP ${response.status} response has no API error body`);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}
