import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";

import type { Backend } from "../node/server/backend";
import { openMailbox, type Mail } from "../node/server/mailbox";
import { createCleanupStack } from "../node/system/cleanup-stack";
import { bindServer, getLocalUrl, LOOPBACK_HOST } from "../node/system/ports";
import { createTemporaryDirectory } from "../node/system/temporary-directory";
import { createApp } from "./app";
import { serveLiveUpdates } from "./live-updates";
import { storeInvitation } from "./routes/invitations";
import { createState } from "./state";

interface StandInOptions {
  readonly host?: string;
  /** A free port by default. */
  readonly port?: number;
  readonly corsOrigins?: string[];
  readonly onMail?: (mail: Mail) => void;
}

export interface StandInServer extends Backend {
  /** Stops the server and deletes its files. */
  dispose(): Promise<void>;
}

/** Serves the API from memory. Mutations apply in arrival order; nothing is merged or throttled. */
export async function startStandInServer(options: StandInOptions = {}): Promise<StandInServer> {
  const { host = LOOPBACK_HOST, corsOrigins = [], onMail } = options;
  const cleanupStack = createCleanupStack();
  const mailbox = openMailbox(await createTemporaryDirectory(cleanupStack));
  const state = createState({
    photoDirectory: await createTemporaryDirectory(cleanupStack),
    sendMail(mail) {
      onMail?.(mail);
      return mailbox.storeMail(mail);
    },
  });

  const app = createApp(state, corsOrigins);
  const httpServer = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  const webSocketServer = serveLiveUpdates(httpServer, state);
  const port = await bindServer(httpServer, options.port, host);
  cleanupStack.addCleanup(async () => {
    for (const socket of webSocketServer.clients) socket.terminate();
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
  });

  return {
    url: getLocalUrl(`${host}:${port}`),
    takeMail: mailbox.takeMail,
    async createOrganization(orgName, email) {
      const organization = { orgId: randomUUID(), orgName };
      return storeInvitation(state, organization, { email, role: "admin", projectIds: [] }).code;
    },
    dispose: cleanupStack.runCleanups,
  };
}
