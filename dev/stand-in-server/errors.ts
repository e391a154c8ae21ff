import type { ErrorBody, ErrorCode } from "@rockhead/api-client";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";

export function createHttpError(
  status: ContentfulStatusCode,
  code: ErrorCode,
  message: string,
): HTTPException {
  const body: ErrorBody = { code, message };
  return new HTTPException(status, { res: Response.json(body) });
}
