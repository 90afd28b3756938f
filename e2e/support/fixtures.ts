import {randomUUID} from 'node:crypto';
import {test as base, expect} from '@playwright/test';
import {buildAsset, buildPoint, buildSite} from '../../dev/builders';
import {
  createSignedInApi,
  insertAccount,
  postRecord,
} from '../../dev/stack/accounts';
import {PHONE_OPTIONS} from '../../dev/stack/chromium';
import {Phone} from './Phone';

// Chromium itself logs every request that fails, such as a refused sign-in.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/** Creates an account and returns its e-mail address. */
export async function createAccount(role, siteIds = []) {
  const email = `${role}-${randomUUID()}@example.com`;
  await insertAccount(process.env.E2E_DATABASE_NAME, {
    email,
    displayName: `Test ${role}`,
    role,
    siteIds,
  });
  return email;
}

export const test = base.extend({
  /** A site of its own, with "Cooling pump" at 1480 RPM and its point "Motor DE H". */
  plant: async ({browserName: _browserName}, provide) => {
    const adminEmail = await createAccount('admin');
    const api = await createSignedInApi(process.env.E2E_API_URL, adminEmail);
    const site = await postRecord(api, 'site', buildSite());
    const asset = await postRecord(api, 'node', buildAsset(site));
    const point = await postRecord(api, 'point', buildPoint(asset));
    await provide({api, adminEmail, site, asset, point});
  },

  /** Opens a phone, signed in if an e-mail address is given. Console warnings fail the test. */
  openPhone: async ({browser}, provide) => {
    const contexts = [];
    const problems = [];
    await provide(async email => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: process.env.E2E_PREVIEW_URL,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => problems.push(error.message));
      page.on('console', message => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          problems.push(message.text());
        }
      });
      const phone = new Phone(page);
      await phone.start();
      if (email) {
        await phone.signIn(email);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },

  technician: async ({plant, openPhone}, provide) => {
    await provide(
      await openPhone(await createAccount('technician', [plant.site.id])),
    );
  },
});

export {expect};
