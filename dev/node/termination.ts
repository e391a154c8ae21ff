import { constants } from "node:os";

const TERMINATION_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/** On Ctrl-C or another termination signal, runs `cleanup` once and then exits the process. */
export function runOnTermination(cleanup: () => Promise<void>): void {
  let termination: Promise<void> | undefined;
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => {
      termination ??= cleanup().finally(() => process.exit(128 + constants.signals[signal]));
    });
  }
}
