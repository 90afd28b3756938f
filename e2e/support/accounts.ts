import {randomUUID} from 'node:crypto';
import {expect} from './fixtures';

const MAIL_TIMEOUT_MS = 60_000;

export function createEmail() {
  return `invitee-${randomUUID()}@example.com`;
}

/** Waits for the first mail to `recipient` in the sink, and adds its link and code. */
export async function readMail(recipient) {
  let mail;
  await expect(async () => {
    const response = await fetch(`${process.env.E2E_PREVIEW_URL}/mail`);
    mail = (await response.json()).find(({to}) => to === recipient);
    expect(mail).toBeDefined();
  }).toPass({timeout: MAIL_TIMEOUT_MS});
  const [link, code] = mail.text.match(/^http\S+#(\S+)$/m);
  return {...mail, link, code};
}

/** Invites a technician to the plant's site without the UI. Returns the e-mail address. */
export async function inviteUser({api, site}, overrides = {}) {
  const {email} = await api.inviteUser({
    id: randomUUID(),
    email: createEmail(),
    displayName: 'Night Shift',
    role: 'technician',
    siteIds: [site.id],
    language: 'en',
    ...overrides,
  });
  return email;
}

/**
 * Opens the mail's `link` and starts the app with the deep link on that page.
 * A browser cannot follow `trunnion://`, but the preview's launch URL can carry it.
 */
export async function openMailLink({page}, link) {
  await page.goto(link);
  const deepLink = await page
    .getByRole('link', {name: 'Open Trunnion'})
    .getAttribute('href');
  await page.goto(`/app.html#${deepLink}`);
}

export async function openSetting(phone, name) {
  await phone.pressControl('More options');
  await phone.pressControl('Settings');
  await phone.pressControl(new RegExp(`^${name}`));
}
