import { startStandInServer } from "../stand-in-server/start-stand-in-server";
import { printMail } from "./console-output";
import { runDevEnvironment } from "./dev-environment";

void runDevEnvironment(async (addresses, cleanupStack) => {
  const server = await startStandInServer({ ...addresses, onMail: printMail });
  cleanupStack.addCleanup(server.dispose);
  return server;
});
