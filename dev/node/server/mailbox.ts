import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { waitUntil } from "../system/wait-until";

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

/** Unread mail, kept as files so that test workers can read what another process received. */
export interface Mailbox {
  storeMail(mail: Mail): Promise<void>;
  /** Waits for the oldest unread mail to `address` and removes it. */
  takeMail(address: string): Promise<Mail>;
}

export function openMailbox(directory: string): Mailbox {
  async function createInboxDirectory(address: string): Promise<string> {
    const inboxDirectory = path.join(directory, encodeURIComponent(address.toLowerCase()));
    await mkdir(inboxDirectory, { recursive: true });
    return inboxDirectory;
  }

  return {
    async storeMail(mail) {
      const sortableName = String(process.hrtime.bigint()).padStart(20, "0");
      const partialPath = path.join(await createInboxDirectory(mail.to), sortableName);
      await writeFile(partialPath, JSON.stringify(mail));
      await rename(partialPath, `${partialPath}.json`);
    },
    async takeMail(address) {
      const inboxDirectory = await createInboxDirectory(address);
      const fileName = await waitUntil(`mail to ${address} arrives`, async () =>
        (await readdir(inboxDirectory)).sort().find((name) => name.endsWith(".json")),
      );
      const filePath = path.join(inboxDirectory, fileName);
      const mail = JSON.parse(await readFile(filePath, "utf8")) as Mail;
      await rm(filePath);
      return mail;
    },
  };
}

/** The one-time code in the link of an invitation or password reset mail. */
export function extractOneTimeCode(mail: Mail): string {
  const code = /\?code=([\w-]+)/.exec(mail.text)?.[1];
  if (!code) throw new Error(`The mail "${mail.subject}" has no link with a code parameter`);
  return code;
}
