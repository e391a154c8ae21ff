import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";

import { bindServer, LOOPBACK_HOST } from "../system/ports";
import type { Mail } from "./mailbox";

interface SmtpSink {
  readonly url: string;
  stop(): Promise<void>;
}

/** Accepts mail on a free loopback port, decodes it and passes it to `onMail`. Relays nothing. */
export async function startSmtpSink(onMail: (mail: Mail) => Promise<void>): Promise<SmtpSink> {
  async function receiveMail(
    data: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { subject = "", text = "" } = await simpleParser(data);
    for (const { address } of session.envelope.rcptTo) await onMail({ to: address, subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(data, session, callback) {
      receiveMail(data, session).then(() => callback(), callback);
    },
  });
  smtpServer.on("error", (error: NodeJS.ErrnoException) => {
    // A sender that is killed resets its connection.
    if (error.code !== "ECONNRESET") console.error(`SMTP sink: ${error.message}`);
  });
  const port = await bindServer(smtpServer.server);
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
