import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  SIGN_IN_LINK_PATH,
  signInTokenSchema,
} from '@kinroam/domain/accounts';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { html } from '../html/html';
import { sendPage } from '../html/page';

export const SIGN_IN_LINK_PAGE_NAME = 'signInLink';

/** Only hands the token to the app. It reads and writes nothing, so a mail scanner cannot use up the link. */
export function serveSignInLinkPage(request: Request, response: Response): void {
  const token = signInTokenSchema.safeParse(request.query.token);
  if (!token.success) {
    sendPage(response, 400, {
      title: 'This link is incomplete',
      content: html`<p>Tap the button in the e-mail again, or open Kinroam and ask for a new link.</p>`,
    });
    return;
  }

  sendPage(response, 200, {
    title: 'Nearly there',
    content: html`<p>Open the app to finish.</p>
      <a class="button" href="kinroam://${SIGN_IN_LINK_PATH}?token=${token.data}">Open Kinroam</a>
      <p class="note">
        On a computer? Open the e-mail on the phone where Kinroam is installed. The link works once, for
        ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.
      </p>`,
  });
}
