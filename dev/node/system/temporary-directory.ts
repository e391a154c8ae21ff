import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { CleanupStack } from "./cleanup-stack";

export async function createTemporaryDirectory(cleanupStack: CleanupStack): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), "rockhead-"));
  cleanupStack.addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
