import { EVIDENCE_RETENTION_MS } from '@kinroam/domain/moderation';
import { ORIGINAL_RETENTION_MS } from '@kinroam/domain/photos';
import { DAY_MS } from '@kinroam/domain/time';
import { html, type Html } from '../html/html';

const STORED_DATA = html`<h2>What we keep, and who sees it</h2>
  <ul>
    <li>
      <strong>Your account.</strong> We use your e-mail address to sign you in. Other members see only your
      display name, which needn’t be your real one.
    </li>
    <li>
      <strong>Your family.</strong> Each child’s age band, interests and needs, and a home area if you give
      one, rounded to about 1 km on your phone. We use them to suggest places. No other member or moderator
      sees them.
    </li>
    <li><strong>Trips, saved places and settings.</strong> No other member or moderator sees them.</li>
    <li>
      <strong>Reviews.</strong> Anyone can see the scores, words and photos. Only members see your display
      name and the ages on your visit. Places you add and your answers about facilities appear without your
      name.
    </li>
    <li>
      <strong>Posts, comments and reactions.</strong> Posts and comments are shown to members, including those
      awaiting approval. Reactions are shown only as a count.
    </li>
    <li>
      <strong>Messages.</strong> The people in the conversation see them. They are not end-to-end encrypted.
      If one is reported, moderators see it with a few messages around it.
    </li>
    <li>
      <strong>Reports and blocks.</strong> Moderators see reports and earlier decisions about a member. Nobody
      is told who reported them, and a block sends no notification.
    </li>
  </ul>`;

const DEVICE_DATA = html`<h2>Location and photos</h2>
  <p>
    If you allow it, the app uses your location while it’s open, and sends it to our server to find what’s
    nearby. We keep no location history. Our server saves a position only when you choose it for your home
    area, a trip or a place you add.
  </p>
  <p>
    Your phone removes location data from a photo before sending it. Our server then covers the areas you
    marked. Only the covered copy is ever shown, and the uncovered one is deleted after
    ${ORIGINAL_RETENTION_MS / DAY_MS} days.
  </p>
  <p>Your trips, saved places and recently viewed places are also kept on your phone until you sign out.</p>`;

const RECIPIENTS = html`<h2>Who else receives data</h2>
  <ul>
    <li>
      <strong>Google Firebase</strong> handles sign-in and stores our data. Its logs record IP addresses and
      request details.
    </li>
    <li>
      <strong>Mapbox</strong> draws the map. It receives your IP address, the areas you look at, device
      details and usage data with a random identifier, but not your account or family details. See
      <a href="https://www.mapbox.com/legal/privacy">Mapbox’s privacy policy</a>.
    </li>
    <li><strong>Our e-mail provider</strong> receives your address, to deliver sign-in links.</li>
    <li>
      <strong>A push provider</strong>, where push notifications are offered, receives a token for your phone
      and a fixed sentence with no names or message text.
    </li>
    <li><strong>Google Maps</strong> receives the places you choose to open in it.</li>
    <li><strong>Websites that host a place’s picture</strong> see your IP address when it loads.</li>
  </ul>`;

const RETENTION = html`<h2>How long we keep it</h2>
  <p>
    We keep your data until you delete it or your account. Copies of reported content are deleted
    ${EVIDENCE_RETENTION_MS / DAY_MS} days after the last report, even if the account has gone by then. The
    log of moderators’ decisions is kept, and refers to members by an account number, never by name or
    address. When something you shared is hidden, we keep a checksum of it until you delete your account, so
    that a moderator sees it first if it is shared again.
  </p>`;

/** Describes what this code does. Change it together with any change to what is stored or sent. */
export function renderPrivacy(contactLink: Html): Html {
  return html`<p>
      Kinroam is for adults. We never ask for your children’s names or birthdays, show no adverts and don’t
      sell your data. You can browse places without an account.
    </p>
    ${STORED_DATA} ${DEVICE_DATA} ${RECIPIENTS} ${RETENTION}
    <h2>Your choices</h2>
    <p>
      In <strong>Profile</strong> you can change your details, download your data and delete your account. You
      can turn off location and camera access in your phone’s settings. For anything else, write to
      ${contactLink}. You can also complain to your local data protection authority.
    </p>`;
}
