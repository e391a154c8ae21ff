import { constants } from "node:os";

const TERMINATION_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/** On Ctrl-C or another termination signal, runs `cleanup` and then exits the process. */
export function runOnTermination(cleanup: () => Promise<void>): void {
  for (const signal of TERMINATION_SIGNALS) {
    const exitCode = 128 + constants.signals[signal];
    process.on(signal, () => void cleanup().finally(() => process.exit(exitCode)));
  }
}
