import {randomUUID} from 'node:crypto';
import {buildSite} from '../../dev/builders';
import {insertAccount, postRecord} from '../../dev/stack/accounts';
import {
  inviteUser,
  openMailLink,
  openSetting,
  readMail,
} from '../support/accounts';
import {test} from '../support/fixtures';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

function insertUser(displayName, role, siteIds) {
  const localPart = displayName.split(' ')[0].toLowerCase();
  return insertAccount(process.env.E2E_DATABASE_NAME, {
    email: `${localPart}.${randomUUID().slice(0, 4)}@example.com`,
    displayName,
    role,
    siteIds,
  });
}

test('sign-in states', async ({plant, openPhone}) => {
  const phone = await openPhone();
  await phone.pressControl('E-mail me a sign-in link');
  await saveScreenshots(phone, 'sign-in-no-email');
  await phone.typeText('E-mail', `${randomUUID().slice(0, 8)}@example.com`);
  await phone.pressControl('E-mail me a sign-in link');
  await phone.getText('Check your e-mail').waitFor();
  await saveScreenshots(phone, 'sign-in-code');
  await phone.typeText('Code', 'ABCD-EFGH-JKLM-NPQR');
  await phone.pressControl('Sign in');
  await phone.getText('Sign-in failed').waitFor();
  await saveScreenshots(phone, 'sign-in-code-failed');
  await phone.pressControl('Back');
  await phone.typeText('Password', 'mistyped');
  await phone.pressControl('Sign in');
  await phone.getText('Sign-in failed').waitFor();
  await saveScreenshots(phone, 'sign-in-failed');
  await phone.pressControl(/^127\.0\.0\.1/);
  await phone.typeText('Server address', 'http://cm.example.com');
  await phone.pressControl('Save');
  await saveScreenshots(phone, 'server-address');

  const {link, html} = await readMail(await inviteUser(plant));
  await openMailLink(phone, link);
  await phone.getText('Welcome, Night Shift').waitFor();
  await saveScreenshots(phone, 'welcome');
  for (const [name, open] of [
    ['link-page', () => phone.page.goto(link)],
    ['invitation-mail', () => phone.page.setContent(html)],
  ]) {
    await open();
    await phone.page.screenshot({
      path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.light.png`,
    });
  }
});

test('users', async ({plant, openPhone}) => {
  const siteIds = [plant.site.id];
  await postRecord(plant.api, 'site', buildSite({name: 'Riverside Works'}));
  await insertUser('Day Shift', 'technician', siteIds);
  await insertUser(
    'Instandhaltungsplanung Papiermaschine Nord',
    'analyst',
    siteIds,
  );
  await insertUser('Reliability Team', 'analyst', [...siteIds, randomUUID()]);
  const formerUserId = await insertUser('Tom Walsh', 'technician', siteIds);
  await plant.api.updateUser(formerUserId, {isActive: false});
  await inviteUser(plant, {
    email: `shift.${randomUUID().slice(0, 4)}@example.com`,
  });
  const phone = await openPhone(plant.adminEmail);
  await openSetting(phone, 'Users');
  await phone.getText('Invited').waitFor();
  await saveScreenshots(phone, 'users');

  await phone.pressControl('Invite user');
  await saveScreenshots(phone, 'invite');
  await phone.typeText('E-mail', 'shift@mill');
  await phone.pressControl('Send invitation');
  await saveScreenshots(phone, 'invite-errors');
  await phone.pressControl('Close');
  await phone.pressControl('Discard');

  await phone.pressControl(/^Night Shift,/);
  await scrollScreen(phone, 600);
  await saveScreenshots(phone, 'user-invited');
  await phone.pressControl(/^Deactivate,/);
  await saveScreenshots(phone, 'user-deactivate');
  await phone.pressControl('Cancel');
  await phone.pressControl('Close');
  await phone.pressControl(/^Reliability Team,/);
  await saveScreenshots(phone, 'user-other-sites');
  await phone.pressControl('Close');
  await phone.pressControl(/^Tom Walsh,/);
  await saveScreenshots(phone, 'user-deactivated');
  await phone.pressControl('Close');

  await phone.typeText('Search name, e-mail or role', 'zzz');
  await saveScreenshots(phone, 'users-no-match');
  await phone.pressControl('Back');
  await phone.setControls({isOnline: false});
  await phone.pressControl(/^Users/);
  await phone.getControl('Retry').waitFor();
  await saveScreenshots(phone, 'users-offline');
});

test('sites and password', async ({plant, openPhone}) => {
  const phone = await openPhone(plant.adminEmail);
  await openSetting(phone, 'Change password');
  await phone.typeText('Current password', 'mistyped');
  await phone.typeText('New password', 'bearing grease gun');
  await saveScreenshots(phone, 'password');
  await phone.pressControl('Save');
  await phone.getText('That is not your current password.').waitFor();
  await saveScreenshots(phone, 'password-wrong');
  await phone.pressControl('Close');
  await phone.pressControl('Discard');

  await phone.setControls({isOnline: false});
  await phone.pressControl(/^Sites/);
  await phone.pressControl('New site');
  await phone.typeText(
    'Site name',
    'Riverside Paper and Packaging Works, Line 2',
  );
  await saveScreenshots(phone, 'site-new');
  await phone.pressControl('Create site');
  await phone.getText('Current').waitFor();
  await saveScreenshots(phone, 'sites');
});
