import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from './pushSender';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface ServerSettings {
  /** A nodemailer connection URL, with credentials. */
  smtpUrl: string;
  mailFrom: string;
  /** The URL under which the HTTP functions are reachable, without a trailing slash. */
  functionsBaseUrl: string;
  contactEmail: string;
  /** The legal name of the person or company that runs the service. */
  operatorName: string;
}

/** Everything that an entry point hands to the functions. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  /** Null delivers notifications to the in-app inbox only. */
  pushSender: PushSender | null;
  /** A function, because deploy parameters have values only while a request runs. */
  getSettings(): ServerSettings;
}

/** The secret that holds `ServerSettings.smtpUrl`. A function that sends mail lists it in `secrets`. */
export const SMTP_URL_SECRET = 'SMTP_URL';
