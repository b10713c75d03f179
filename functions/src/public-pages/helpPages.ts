import { DELETION_SUMMARY } from '@kinroam/domain/account-data';
import { COMMUNITY_RULES } from '@kinroam/domain/accounts';
import { html, type Html } from '../html/html';

function renderList(items: Record<string, { title: string; body: string }>): Html {
  return html`<ul>
    ${Object.values(items).map(({ title, body }) => html`<li><strong>${title}.</strong> ${body}</li>`)}
  </ul>`;
}

export function renderRules(contactLink: Html): Html {
  return html`<p>Every member accepts these rules, and a moderator approves each one before they can post.</p>
    ${renderList(COMMUNITY_RULES)}
    <h2>When a rule is broken</h2>
    <p>
      Moderators can hide what was posted, warn the member or suspend them. The member is told what happened
      and why. If you think a decision is wrong, write to ${contactLink}.
    </p>`;
}

export function renderChildSafety(contactLink: Html): Html {
  return html`<p>
      Kinroam is for parents and carers, not for children. Child sexual abuse and exploitation, and anything
      that sexualises, identifies or endangers a child, are forbidden. Moderators remove it and suspend
      whoever posted it.
    </p>
    <h2>If a child is in danger</h2>
    <p>Call the police or your local emergency number first. Reports here are not read around the clock.</p>
    <h2>How Kinroam protects children</h2>
    <ul>
      <li>A child is an age band, interests and needs. We never ask for a name, a birthday or a photo.</li>
      <li>Before sharing a photo, a member covers any faces and confirms that no child can be identified.</li>
      <li>Covered areas are painted over, so they can’t be recovered. Location data is removed.</li>
      <li>Only approved members can post or send messages, and only members can read the community.</li>
    </ul>
    <h2>Report a concern</h2>
    <p>
      In the app, choose Report on the photo, post, review, message or member, and say that it’s about a
      child’s privacy. A photo reported this way is hidden at once, and these reports go to the front of the
      moderators’ queue.
    </p>
    <p>You don’t need an account to tell us. Our child safety contact is ${contactLink}.</p>`;
}

export function renderContact(contactLink: Html): Html {
  return html`<p>Write to ${contactLink} about:</p>
    <ul>
      <li>help with the app or with signing in</li>
      <li>a moderator’s decision that you think is wrong</li>
      <li>your data and your privacy</li>
      <li>a child’s safety, or a photo that should be taken down</li>
    </ul>
    <p>
      If it’s about your account, write from the address you sign in with. Please don’t send passwords or
      children’s names.
    </p>
    <p class="note">For spam or trolling, Report in the app is the quickest way to reach a moderator.</p>`;
}

export function renderDeleteAccount(contactLink: Html): Html {
  return html`<ol>
      <li>Open Kinroam and go to <strong>Profile</strong>.</li>
      <li>To keep a copy, tap <strong>Download my data</strong> and <strong>Download my photos</strong>.</li>
      <li>Tap <strong>Delete account</strong> and confirm. We may ask you to sign in again.</li>
    </ol>
    <p>
      You’re signed out everywhere at once, and your data is usually gone within minutes. It can’t be undone.
    </p>
    <h2>Without the app</h2>
    <p>
      Write to ${contactLink} from the address you sign in with, and say whether to delete your reviews too.
    </p>
    <h2>What goes</h2>
    ${renderList(DELETION_SUMMARY.removed)}
    <h2>What stays</h2>
    ${renderList(DELETION_SUMMARY.kept)}`;
}
