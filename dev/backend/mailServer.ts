import { simpleParser } from 'mailparser';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings';
import type { StopService } from './commandLifecycle';
import { requireFreePorts } from './prerequisites';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

/** An SMTP server that accepts every message and passes it to `onMail`. */
export function createSmtpServer(onMail: (mail: ReceivedMail) => void): SMTPServer {
  return new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        onMail({ recipients, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
}

function printMail({ recipients, subject, text }: ReceivedMail): void {
  console.log(`Mail to ${recipients.join()}: ${subject}`);
  const [link] = text.match(/http\S+/) ?? [];
  if (link === undefined) return;
  console.log(`  On a phone:   ${link}`);
  // The linked page opens kinroam://, which a browser cannot follow.
  console.log(`  In a browser: http://localhost:${PORTS.expo}/sign-in-link${new URL(link).search}`);
}

const mailbox: ReceivedMail[] = [];

/** Prints the first link of each message, and adds the message to the mailbox. */
export async function startSmtpServer(): Promise<StopService> {
  await requireFreePorts(['smtp']);
  const server = createSmtpServer((mail) => {
    mailbox.push(mail);
    printMail(mail);
  });
  server.listen(PORTS.smtp, LOOPBACK_HOST);
  return () => new Promise((resolve) => server.close(resolve));
}

/** Serves all received messages as JSON on the mailbox port. */
export async function startMailboxServer(): Promise<void> {
  await requireFreePorts(['mailbox']);
  createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mailbox));
  }).listen(PORTS.mailbox, LOOPBACK_HOST);
}
