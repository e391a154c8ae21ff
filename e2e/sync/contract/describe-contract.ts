import type { Backend } from "@rockhead/dev/node/server/backend";
import {
  startStandInServer,
  type StandInServer,
} from "@rockhead/dev/stand-in-server/start-stand-in-server";

import { getSharedServer } from "../../support/server";

/** Defines the same tests for the Rust server and for the in-memory stand-in. */
export function describeContract(defineTests: (getServer: () => Backend) => void): void {
  describe("Rust server", () => {
    defineTests(getSharedServer);
  });

  describe("stand-in server", () => {
    let server: StandInServer;
    beforeAll(async () => {
      server = await startStandInServer();
    });
    afterAll(() => server.dispose());
    defineTests(() => server);
  });
}

/** The status and error code of a response, such as "403 admin_required". */
export async function getFailure(
  request: Promise<{ error?: { code: string }; response: Response }>,
): Promise<string> {
  const { error, response } = await request;
  return `${response.status} ${error?.code}`;
}
