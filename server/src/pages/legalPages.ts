import { SESSION_DAYS } from '../accounts/sessions.js';
import { html, type Markup } from './html.js';

const link = (href: string, text: string): Markup => html`<a href="${href}">${text}</a>`;

const GOOGLE_TERMS = link(
  'https://maps.google.com/help/terms_maps/',
  'Google Maps End User Additional Terms of Service',
);
const GOOGLE_PRIVACY = link('https://policies.google.com/privacy', 'Google Privacy Policy');
const OSM = link('https://www.openstreetmap.org/copyright', 'OpenStreetMap contributors');

const questions = (contact: string): Markup =>
  html`<h2>Questions</h2>
    <p>Write to ${link(`mailto:${contact}`, contact)}.</p>`;

export const terms = (contact?: string): Markup =>
  html`<p>By using Ambit you agree to these terms.</p>
    <h2>Measurements</h2>
    <p>
      A result is only as good as the picture, the scale and the tracing behind it. It is not a
      legal survey. Check any figure that money or safety depends on. Ambit comes as it is, with no
      warranty beyond what the law requires.
    </p>
    <h2>Your work</h2>
    <p>
      Your projects are yours. They are stored only on your device, so we can't recover them. Back
      them up in Settings.
    </p>
    <h2>Maps and addresses</h2>
    <p>
      Ambit includes Google Maps features and content. Your use of them is subject to the current
      ${GOOGLE_TERMS} and ${GOOGLE_PRIVACY}. Address data is © ${OSM}, under the Open Database
      License.
    </p>
    <h2>Fair use</h2>
    <p>
      Sign in only with an address of your own. Don't copy map imagery or automate searches. We may
      limit or close an account that does.
    </p>
    ${contact && questions(contact)}`;

export const privacy = (contact?: string): Markup =>
  html`<p>Ambit has no advertising and no analytics, and these pages set no cookies.</p>
    <h2>On your device</h2>
    <p>
      Projects, pictures, settings and your position are never sent to our server. Your device's own
      backup may include your projects.
    </p>
    <h2>On our server</h2>
    <p>
      We keep your e-mail address, an account number and the date you joined. Our mail provider
      handles your address to deliver codes. A sign-in is forgotten after ${String(SESSION_DAYS)}
      days without use. To limit abuse, we count requests for up to a day under a scrambled form of
      your e-mail or IP address.
    </p>
    <p>An address that you search for is passed to our own search service. Ambit doesn't log it.</p>
    <h2>Google Maps</h2>
    <p>
      Satellite imagery comes straight from Google Maps, so Google sees your IP address and the area
      that you view, but not your account. The ${GOOGLE_PRIVACY} applies.
    </p>
    <h2>Deleting your account</h2>
    <p>You can ${link('account', 'delete your account')} at any time. It takes effect at once.</p>
    ${contact && questions(contact)}`;
