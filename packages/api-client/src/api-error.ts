import type { ErrorBody, ErrorCode } from "./generated/schema";

/** The API itself refused the request. Only this error may sign a user out or hide a project. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
  }
}

/** The API gave no answer: no route to it, a timeout, or a response from a proxy or captive portal. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
