import {DEMO_PASSWORD} from '../dev/demo/logins';
import {runSql} from '../dev/stack/postgres';
import {
  createEmail,
  inviteUser,
  openMailLink,
  openSetting,
  readMail,
} from './support/accounts';
import {createAccount, expect, test} from './support/fixtures';

const NEW_PASSWORD = 'bearing grease gun';

test('an invited user signs in with the link and sets a password', async ({
  plant,
  openPhone,
}) => {
  const email = createEmail();
  const admin = await openPhone(plant.adminEmail);
  await openSetting(admin, 'Users');
  await admin.pressControl('Invite user');
  await admin.typeText('Name', 'Night Shift');
  await admin.typeText('E-mail', email);
  await admin.pressControl(/^Analyst,/, 'radio');
  await admin.pressControl('Send invitation');
  await admin.getControl(`Night Shift, Analyst · ${email}`).waitFor();

  const invitee = await openPhone();
  await openMailLink(invitee, (await readMail(email)).link);
  await invitee.typeText('New password', NEW_PASSWORD);
  await invitee.pressControl('Save password');

  await expect(invitee.getText(plant.site.name)).toBeVisible();
  const {user} = await plant.api.signIn({email, password: NEW_PASSWORD});
  expect(user.role).toBe('analyst');
});

test('a link is refused the second time', async ({plant, openPhone}) => {
  const {link, code} = await readMail(await inviteUser(plant));
  await plant.api.verifyMagicCode(code);
  const phone = await openPhone();

  await openMailLink(phone, link);

  await expect(phone.getText('Sign-in failed')).toBeVisible();
});

test('an expired link is refused', async ({plant, openPhone}) => {
  const email = await inviteUser(plant);
  const {link} = await readMail(email);
  await runSql(
    process.env.E2E_DATABASE_NAME,
    `UPDATE magic_link SET expires_at = expires_at - interval '15 minutes' WHERE email = $1`,
    [email],
  );
  const phone = await openPhone();

  await openMailLink(phone, link);

  await expect(phone.getText('Sign-in failed')).toBeVisible();
});

test('a name with a line break and HTML stays text in the mail', async ({
  plant,
  page,
}) => {
  const displayName = 'Night\r\n<b>Shift</b> & Co';
  const {html} = await readMail(await inviteUser(plant, {displayName}));

  await page.setContent(html);

  await expect(page.getByText('Hello Night <b>Shift</b> & Co,')).toBeVisible();
});

test('a user requests a link and signs in with its code', async ({
  plant,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.typeText('E-mail', plant.adminEmail);
  await phone.pressControl('E-mail me a sign-in link');

  await phone.typeText('Code', (await readMail(plant.adminEmail)).code);
  await phone.pressControl('Sign in');

  await expect(phone.getText(plant.site.name)).toBeVisible();
});

test('a deactivated user is signed out at the next sync', async ({
  plant,
  technician,
  openPhone,
}) => {
  const admin = await openPhone(plant.adminEmail);
  await openSetting(admin, 'Users');
  await admin.pressControl(/^Test technician,/);
  await admin.pressControl(/^Deactivate,/);
  await admin.pressControl('Deactivate');
  await admin.getText('This account is deactivated').waitFor();

  await technician.start();

  await expect(technician.getText('You were signed out')).toBeVisible();
});

test('the last admin cannot give up the role', async ({plant, openPhone}) => {
  const admin = await openPhone(plant.adminEmail);
  await openSetting(admin, 'Users');
  await admin.pressControl(/^Test admin \(you\),/);

  await admin.pressControl(/^Analyst,/, 'radio');
  await admin.pressControl('Save');

  await expect(admin.getText(/^Every site needs an admin/)).toBeVisible();
});

test('a password changes after a mistyped current one is corrected', async ({
  plant,
  openPhone,
}) => {
  const email = await createAccount('technician', [plant.site.id]);
  const phone = await openPhone(email);
  await openSetting(phone, 'Change password');
  await phone.typeText('Current password', 'mistyped');
  await phone.typeText('New password', NEW_PASSWORD);
  await phone.pressControl('Save');
  await phone.getText('That is not your current password.').waitFor();

  await phone.typeText('Current password', DEMO_PASSWORD);
  await phone.pressControl('Save');

  await phone.getText('Password changed').waitFor();
  const {user} = await plant.api.signIn({email, password: NEW_PASSWORD});
  expect(user.email).toBe(email);
});
