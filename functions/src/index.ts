import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { SMTP_URL_SECRET } from './core/dependencies';
import { createFunctions } from './createFunctions';

const smtpUrl = defineSecret(SMTP_URL_SECRET);
const mailFrom = defineString('MAIL_FROM', { description: 'Sender of sign-in e-mails' });
const contactEmail = defineString('CONTACT_EMAIL', { description: 'Published contact address' });
const functionsBaseUrl = defineString('FUNCTIONS_BASE_URL', {
  description: 'https://us-central1-PROJECT_ID.cloudfunctions.net',
});

const app = initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: Date,
  pushSender: null,
  getSettings: () => ({
    // Only the functions that send mail are granted the secret, so it is read on access.
    get smtpUrl() {
      return smtpUrl.value();
    },
    mailFrom: mailFrom.value(),
    contactEmail: contactEmail.value(),
    functionsBaseUrl: functionsBaseUrl.value(),
  }),
});
