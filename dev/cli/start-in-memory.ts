import { printMail } from "./console-output";
import { runDevEnvironment } from "./dev-environment";
import { startStandInServer } from "../stand-in-server/start-stand-in-server";

void runDevEnvironment(async (addresses, cleanupStack) => {
  const server = await startStandInServer({ ...addresses, onMail: printMail });
  cleanupStack.addCleanup(server.dispose);
  return server;
});
