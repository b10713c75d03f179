import { html } from '../html/html';

/** An e-mail whose purpose is one link. */
export interface LinkMail {
  subject: string;
  introduction: string;
  buttonLabel: string;
  url: string;
  footnote: string;
}

export function renderMailText({ introduction, buttonLabel, url, footnote }: LinkMail): string {
  return `${introduction}\n\n${buttonLabel}:\n${url}\n\n${footnote}\n`;
}

/** Uses a table and inline styles, because mail clients drop style sheets. */
export function renderMailHtml({ subject, introduction, buttonLabel, url, footnote }: LinkMail): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; padding: 24px 16px; background: #f1f0eb">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="0"
          style="max-width: 480px; color: #141412; font: 16px/1.5 Helvetica, Arial, sans-serif"
        >
          <tr>
            <td
              style="padding: 28px 24px; border-bottom: 10px solid #b5c48a; border-radius: 20px 20px 0 0; background: #fae3b8"
            >
              <div style="font: 600 32px Georgia, serif">Kinroam</div>
              Places your children will love
            </td>
          </tr>
          <tr>
            <td style="padding: 24px; border-radius: 0 0 20px 20px; background: #fbfaf7">
              <h1 style="margin: 0; font: 600 24px Georgia, serif">${subject}</h1>
              <p>${introduction}</p>
              <a
                href="${url}"
                style="display: block; margin: 24px 0; padding: 14px; border-radius: 14px; background: #141412; color: #fbfaf7; font-weight: 600; text-align: center; text-decoration: none"
                >${buttonLabel}</a
              >
              <p style="margin: 0; color: #5e5d58; font-size: 14px">${footnote}</p>
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
