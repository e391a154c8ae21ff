import type { Mailbox } from "./mailbox";

/** A running Rust server or stand-in server, as the seed and the tests see it. */
export interface Backend extends Pick<Mailbox, "takeMail"> {
  readonly url: string;
  /** Resolves to the invitation code of the organization's first admin. */
  createOrganization(name: string, adminEmail: string): Promise<string>;
}
