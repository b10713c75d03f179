import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { SMTP_URL_SECRET, type ServerSettings } from './core/dependencies';
import { parseServerSettings } from './core/serverSettings';
import { createFunctions } from './createFunctions';

// A deploy asks for each of these that has no value, and passes them on as environment variables.
defineSecret(SMTP_URL_SECRET);
defineString('MAIL_FROM', { description: 'Sender of sign-in e-mails' });
defineString('CONTACT_EMAIL', { description: 'Published contact address' });
defineString('OPERATOR_NAME', { description: 'Legal name of the operator, shown on the public pages' });
defineString('FUNCTIONS_BASE_URL', { description: 'https://us-central1-PROJECT_ID.cloudfunctions.net' });

function getSettings(): ServerSettings {
  return parseServerSettings(process.env);
}

// An instance with a bad setting fails to start, and so does its deploy. The exception is the Firebase CLI, which
// loads this file without the settings to list the functions.
if (process.env.FUNCTIONS_CONTROL_API !== 'true') getSettings();

const app = initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: Date,
  pushSender: null,
  getSettings,
});
