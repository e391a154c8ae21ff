import { URL } from "node:url";

import { getLocalUrl, LOOPBACK_HOST } from "../node/system/ports";

export const EXPO_PORT = 8081;
const DEFAULT_BIND_ADDRESS = `${LOOPBACK_HOST}:8080`;

export interface ServerAddresses {
  readonly host: string;
  readonly port: number;
  /** Where the app and the links in mail reach the server. */
  readonly publicUrl: string;
  /** The origins of the browser preview. */
  readonly corsOrigins: string[];
}

export function readServerAddresses(
  environment: Readonly<Record<string, string | undefined>>,
): ServerAddresses {
  const bindAddress = environment.BIND_ADDRESS ?? DEFAULT_BIND_ADDRESS;
  const [, host, port] = /^([\d.]+):(\d+)$/.exec(bindAddress) ?? [];
  if (!host) {
    throw new Error(`BIND_ADDRESS is "${bindAddress}"; expected a value such as 0.0.0.0:8080.`);
  }
  const publicUrl = environment.PUBLIC_URL ?? getLocalUrl(bindAddress);
  if (!/^https?:\/\//.test(publicUrl) || !URL.canParse(publicUrl)) {
    throw new Error(`PUBLIC_URL is "${publicUrl}"; expected an http:// or https:// URL.`);
  }
  const previewHosts = new Set(["localhost", LOOPBACK_HOST, new URL(publicUrl).hostname]);
  const corsOrigins = [...previewHosts].map((previewHost) => `http://${previewHost}:${EXPO_PORT}`);
  return { host, port: Number(port), publicUrl, corsOrigins };
}
