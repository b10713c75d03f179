import { z } from 'zod';
import type { ServerSettings } from './dependencies';

const MAILBOX_PATTERN = /^(?:[^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;

const environmentSchema = z.object({
  MAIL_FROM: z.string().regex(MAILBOX_PATTERN, 'must be an e-mail address, or a name and <address>'),
  CONTACT_EMAIL: z.email('must be an e-mail address'),
  OPERATOR_NAME: z.string().trim().min(1, 'must not be empty'),
  FUNCTIONS_BASE_URL: z
    .url({ protocol: /^https$/, error: 'must be an https URL' })
    .refine((url) => !url.endsWith('/'), 'must not end with a slash'),
  // Only the functions that send mail are granted this secret.
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps URL' }).optional(),
});

/** Throws an error that names each missing or malformed setting. It holds no value, because one is a secret. */
export function parseServerSettings(environment: NodeJS.Dict<string>): ServerSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const descriptions = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${environment[name] === undefined ? 'is not set' : message}.`;
    });
    throw new Error(descriptions.join(' '));
  }
  return {
    get smtpUrl() {
      if (data.SMTP_URL === undefined) throw new Error('SMTP_URL is not granted to this function.');
      return data.SMTP_URL;
    },
    mailFrom: data.MAIL_FROM,
    contactEmail: data.CONTACT_EMAIL,
    operatorName: data.OPERATOR_NAME,
    functionsBaseUrl: data.FUNCTIONS_BASE_URL,
  };
}
