import { execFile, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

/** Runs a program to completion. Rejects, with its stderr in the message, unless it exits with 0. */
export const runProgram = promisify(execFile);

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = "SIGTERM",
): Promise<void> {
  if (hasExited(child)) return;
  child.kill(signal);
  await once(child, "exit");
}
