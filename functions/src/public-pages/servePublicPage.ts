import {
  getPublicPageUrl,
  PUBLIC_PAGE_NAMES,
  PUBLIC_PAGE_TITLES,
  type PublicPageName,
} from '@kinroam/domain/account-data';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { ServerSettings } from '../core/dependencies';
import { html, type Html } from '../html/html';
import { sendPage } from '../html/page';
import { renderChildSafety, renderContact, renderDeleteAccount, renderRules } from './helpPages';
import { renderPrivacy } from './privacyPage';

const PAGE_RENDERERS: Record<PublicPageName, (contactLink: Html) => Html> = {
  rules: renderRules,
  privacy: renderPrivacy,
  'child-safety': renderChildSafety,
  contact: renderContact,
  'delete-account': renderDeleteAccount,
};

function renderNavigation(functionsBaseUrl: string, currentName: PublicPageName | undefined): Html {
  const links = PUBLIC_PAGE_NAMES.filter((name) => name !== currentName).map(
    (name) => html`<a href="${getPublicPageUrl(functionsBaseUrl, name)}">${PUBLIC_PAGE_TITLES[name]}</a>`,
  );
  return html`<nav aria-label="More about Kinroam">${links}</nav>`;
}

/** `GET …/pages/{name}`. It needs no account and reads no data. */
export function servePublicPage(
  { contactEmail, operatorName, functionsBaseUrl }: ServerSettings,
  request: Request,
  response: Response,
): void {
  const lastSegment = request.path.split('/').filter(Boolean).at(-1);
  const pageName = PUBLIC_PAGE_NAMES.find((name) => name === lastSegment);
  const navigation = renderNavigation(functionsBaseUrl, pageName);
  if (pageName === undefined) {
    const content = html`<p>It may be one of these.</p>
      ${navigation}`;
    sendPage(response, 404, { title: 'We can’t find that page', content });
    return;
  }

  const contactLink = html`<a href="mailto:${contactEmail}">${contactEmail}</a>`;
  const operatorNote = html`<p class="note">
    Kinroam is run by ${operatorName}, who is responsible for your data.
  </p>`;
  const content = html`${PAGE_RENDERERS[pageName](contactLink)}${operatorNote}${navigation}`;
  sendPage(response, 200, { title: PUBLIC_PAGE_TITLES[pageName], content });
}
