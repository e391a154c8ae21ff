import { once } from "node:events";

import type { Backend } from "../node/server/backend";
import { stopProcess } from "../node/system/child-process";
import { createCleanupStack, type CleanupStack } from "../node/system/cleanup-stack";
import { runOnTermination } from "../node/system/termination";
import { seedBackend } from "../seed/seed-backend";
import { EXPO_PORT, readServerAddresses, type ServerAddresses } from "./addresses";
import { printError, printSummary } from "./console-output";
import { startExpoProcess } from "./expo-process";
import { requireFreePort } from "./preflight";

type StartBackend = (addresses: ServerAddresses, cleanupStack: CleanupStack) => Promise<Backend>;

/** Runs a seeded backend and Expo until Expo exits or the process is interrupted. */
export async function runDevEnvironment(startBackend: StartBackend): Promise<void> {
  const cleanupStack = createCleanupStack();
  runOnTermination(cleanupStack.runCleanups);
  try {
    const addresses = readServerAddresses(process.env);
    await requireFreePort(addresses.port, addresses.host);
    await requireFreePort(EXPO_PORT);
    const backend = await startBackend(addresses, cleanupStack);
    // Changing a test login's password makes the seed fail, which must not prevent a start.
    await seedBackend(backend).catch((error: unknown) => printError(error, "Seeding failed: "));
    printSummary(addresses.publicUrl);

    const expoProcess = startExpoProcess(addresses.publicUrl);
    cleanupStack.addCleanup(() => stopProcess(expoProcess));
    await once(expoProcess, "exit");
    process.exitCode = expoProcess.exitCode ?? 1;
  } catch (error) {
    printError(error);
    process.exitCode = 1;
  } finally {
    await cleanupStack.runCleanups();
  }
}
