import { simpleParser } from 'mailparser';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings';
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

/** Prints the first link of each message, and serves all messages as JSON on the mailbox port. */
export async function startMailServer(): Promise<void> {
  await requireFreePorts(['smtp', 'mailbox']);
  const mailbox: ReceivedMail[] = [];

  createSmtpServer((mail) => {
    mailbox.push(mail);
    console.log(`Mail to ${mail.recipients.join()}: ${mail.subject}\n  ${mail.text.match(/http\S+/) ?? ''}`);
  }).listen(PORTS.smtp, LOOPBACK_HOST);

  createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mailbox));
  }).listen(PORTS.mailbox, LOOPBACK_HOST);
}
