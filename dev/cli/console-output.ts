import type { Mail } from "../node/server/mailbox";
import { TEST_LOGINS } from "../seed/test-logins";
import { EXPO_PORT } from "./addresses";

export function printSummary(apiUrl: string): void {
  console.log(`\nApp  http://localhost:${EXPO_PORT}\nAPI  ${apiUrl}\n\nTest logins`);
  for (const { role, email, password } of TEST_LOGINS) {
    console.log(`  ${role.padEnd(10)}${email.padEnd(26)}${password}`);
  }
  console.log();
}

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trimEnd().replace(/^/gm, "  | ")}\n`);
}

export function printError(error: unknown, prefix = ""): void {
  console.error(`\n${prefix}${error instanceof Error ? error.message : String(error)}\n`);
}
