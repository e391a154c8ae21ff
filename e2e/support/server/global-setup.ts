import { runOnTermination } from "@rockhead/dev/node/system/termination";

import { startSharedServer, stopSharedServer } from "./shared-server-lifecycle";

export default async function setUpJestRun(): Promise<void> {
  await startSharedServer();
  // Jest skips the global teardown when it is interrupted.
  runOnTermination(stopSharedServer);
}
