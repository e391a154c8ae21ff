import { ConnectionError } from "@rockhead/api-client";

/** Rejects the empty or foreign body that a captive portal can send with status 200. */
export function assertApiResponse(isExpectedShape: boolean, route: string): void {
  if (!isExpectedShape)
    throw new ConnectionError(`The response to ${route} has an unexpected body`);
}
