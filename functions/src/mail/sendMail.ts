import { OperationError } from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import { error as logError } from 'firebase-functions/logger';
import type { ServerSettings } from '../core/dependencies';
import { renderMailHtml, renderMailText, type LinkMail } from './linkMail';

/** Nodemailer's defaults are minutes, and the app waits 20 seconds. Parameters in the SMTP URL set other values. */
const TIMEOUT_OPTIONS = { connectionTimeout: 5 * SECOND_MS, socketTimeout: 10 * SECOND_MS };

/** The calling function must list `SMTP_URL_SECRET` in its `secrets`. */
export async function sendMail(settings: ServerSettings, recipient: string, mail: LinkMail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  try {
    await createTransport({ ...TIMEOUT_OPTIONS, url: settings.smtpUrl }).sendMail({
      from: settings.mailFrom,
      replyTo: settings.contactEmail,
      to: recipient,
      subject: mail.subject,
      text: renderMailText(mail),
      html: renderMailHtml(mail),
    });
  } catch (error) {
    logError('SMTP delivery failed.', error);
    throw new OperationError('mail_not_sent', 'The SMTP server did not accept the message.');
  }
}
