import path from "node:path";

import type { Backend } from "../node/server/backend";
import { openMailbox } from "../node/server/mailbox";
import { getDatabaseUrl } from "../node/server/postgres";
import { resolveServerBinary } from "../node/server/server-binary";
import {
  connectToServer,
  startServerProcess,
  type ServerConfig,
} from "../node/server/server-process";
import { startSmtpSink } from "../node/server/smtp-sink";
import { stopProcess } from "../node/system/child-process";
import type { CleanupStack } from "../node/system/cleanup-stack";
import { createTemporaryDirectory } from "../node/system/temporary-directory";
import type { ServerAddresses } from "./addresses";
import { printMail } from "./console-output";
import { runDevEnvironment } from "./dev-environment";
import { requireDatabase } from "./preflight";

const PHOTO_DIRECTORY = path.resolve(__dirname, "../.data/photos");

void runDevEnvironment(startRustServer);

async function startRustServer(
  { host, port, publicUrl, corsOrigins }: ServerAddresses,
  cleanupStack: CleanupStack,
): Promise<Backend> {
  const databaseUrl = getDatabaseUrl();
  await requireDatabase(databaseUrl);

  const mailDirectory = await createTemporaryDirectory(cleanupStack);
  const smtpSink = await startSmtpSink((mail) => {
    printMail(mail);
    return openMailbox(mailDirectory).storeMail(mail);
  });
  cleanupStack.addCleanup(smtpSink.stop);

  const config: ServerConfig = {
    binaryPath: await resolveServerBinary(),
    databaseUrl,
    bindAddress: `${host}:${port}`,
    publicUrl,
    smtpUrl: smtpSink.url,
    mailDirectory,
    photoDirectory: PHOTO_DIRECTORY,
    environment: { CORS_ALLOWED_ORIGINS: corsOrigins.join(",") },
  };
  const serverProcess = await startServerProcess(config);
  cleanupStack.addCleanup(() => stopProcess(serverProcess));
  return connectToServer(config);
}
