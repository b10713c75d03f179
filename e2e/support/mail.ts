import { SIGN_IN_LINK_PATH } from '@kinroam/domain/accounts';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorSettings';
import { expect } from './test';

async function listMail(email) {
  const mailbox = await (await fetch(`http://${LOOPBACK_HOST}:${PORTS.mailbox}`)).json();
  return mailbox.filter(({ recipients }) => recipients.includes(email));
}

/** Waits until the test SMTP server has `mailCount` messages for `email`, and returns the last with its link. */
export async function waitForMail(email, mailCount = 1) {
  await expect.poll(async () => (await listMail(email)).length).toBe(mailCount);
  const mail = (await listMail(email)).at(-1);
  const url = mail.text.match(/http\S+/)[0];
  return { ...mail, url, appPath: `/${SIGN_IN_LINK_PATH}${new URL(url).search}` };
}
