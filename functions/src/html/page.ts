import type { Response } from 'express';
import { html, type Html } from './html';

export interface Page {
  title: string;
  /** Follows the title. A link with `class="button"` is the primary action; `class="note"` is small print. */
  content: Html;
}

/** Pages run no script, load nothing, and keep the tokens in their URLs out of caches and referrers. */
const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'Cache-Control': 'private, no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --canvas: #f1f0eb;
    --card: #fbfaf7;
    --divider: #dedcd4;
    --foreground: #141412;
    --secondary: #5e5d58;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --canvas: #0b0b0a;
      --card: #191917;
      --divider: #2d2c29;
      --foreground: #f4f3ef;
      --secondary: #a8a69f;
    }
  }
  body {
    max-width: 36rem;
    margin: 0 auto;
    padding: 24px 16px;
    background: var(--canvas);
    color: var(--foreground);
    font:
      1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header,
  h1,
  h2 {
    font-family: Georgia, serif;
    font-weight: 600;
    line-height: 1.2;
  }
  header {
    margin-bottom: 16px;
    font-size: 1.5rem;
  }
  main {
    overflow: hidden;
    border: 1px solid var(--divider);
    border-radius: 20px;
    background: var(--card);
  }
  article {
    padding: 8px 24px 16px;
  }
  svg {
    display: block;
  }
  h2 {
    margin: 24px 0 -8px;
    font-size: 1.25rem;
  }
  a {
    color: inherit;
  }
  ul,
  ol {
    padding-left: 20px;
  }
  li {
    margin: 8px 0;
  }
  nav {
    margin-top: 24px;
  }
  nav a {
    display: block;
    padding: 12px 0;
    border-top: 1px solid var(--divider);
  }
  .button {
    display: block;
    margin: 24px 0;
    padding: 14px;
    border-radius: 14px;
    background: var(--foreground);
    color: var(--card);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }
  .note {
    color: var(--secondary);
    font-size: 0.875rem;
  }
</style>`;

const BANNER = html`<svg viewBox="0 0 360 110" aria-hidden="true">
  <rect width="360" height="110" fill="#fae3b8" />
  <circle cx="280" cy="40" r="22" fill="#f6b73c" />
  <path d="M0 78Q80 48 170 76T360 66V110H0Z" fill="#b5c48a" />
  <path d="M0 100Q120 74 230 94T360 92V110H0Z" fill="#8fa85c" />
  <path d="M70 60V90M112 70V88" stroke="#6b4a2b" stroke-width="5" />
  <circle cx="70" cy="50" r="20" fill="#4d6b2f" />
  <circle cx="112" cy="62" r="13" fill="#6f8c45" />
</svg>`;

export function sendPage(response: Response, statusCode: number, { title, content }: Page): void {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Kinroam</title>
        ${STYLES}
      </head>
      <body>
        <header>Kinroam</header>
        <main>
          ${BANNER}
          <article>
            <h1>${title}</h1>
            ${content}
          </article>
        </main>
      </body>
    </html>`;
  response.status(statusCode).set(PAGE_HEADERS).send(page.markup);
}
