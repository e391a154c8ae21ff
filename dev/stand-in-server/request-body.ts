import { gunzipSync } from "node:zlib";

import type { Context } from "hono";

import { createHttpError } from "./errors";

/** Parses a JSON body and checks that it has `requiredKeys`. The types of values are not checked. */
export async function readJsonBody<Body extends object>(
  context: Context,
  ...requiredKeys: (keyof Body & string)[]
): Promise<Body> {
  try {
    const bytes = Buffer.from(await context.req.arrayBuffer());
    const isCompressed = context.req.header("Content-Encoding") === "gzip";
    const text = (isCompressed ? gunzipSync(bytes) : bytes).toString();
    const body = JSON.parse(text || "{}") as Body;
    const missingKey = requiredKeys.find((key) => !(key in body));
    if (missingKey) throw new Error(`missing field ${missingKey}`);
    return body;
  } catch (error) {
    throw createHttpError(400, "invalid_request", String(error));
  }
}
