import {buildSite} from '../dev/builders';
import {createSignedInApi, postRecord} from '../dev/stack/accounts';
import {createAccount, expect, test} from './support/fixtures';

test('shows the first asset of an empty site in the Tree', async ({
  openPhone,
}) => {
  const email = await createAccount('admin');
  const api = await createSignedInApi(process.env.E2E_API_URL, email);
  await postRecord(api, 'site', buildSite());
  const admin = await openPhone(email);

  await admin.pressControl('Add your first asset');
  await admin.typeText('Name', 'Cooling pump');
  await admin.typeText('Running speed', '1480');
  await admin.pressControl('Save');

  await admin.getText('No points yet').waitFor();
  await admin.pressControl('Back');
  await admin.pressControl('Tree', 'tab');
  await expect(
    admin.getControl('Cooling pump, 1480 RPM, No data'),
  ).toBeVisible();
});
