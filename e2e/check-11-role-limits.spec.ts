import {createAccount, expect, test} from './support/fixtures';

async function openSettings(phone) {
  await phone.pressControl('More options');
  await phone.pressControl('Settings');
  await phone.getText('Early access').waitFor();
}

test('hides Alarms and the diagnostics toggle from a technician', async ({
  technician,
}) => {
  await openSettings(technician);

  await expect(technician.getText('Alarms')).toBeHidden();
  await expect(technician.page.getByRole('switch')).toHaveCount(0);
});

test('shows Alarms and the diagnostics toggle to an analyst', async ({
  plant,
  openPhone,
}) => {
  const analyst = await openPhone(
    await createAccount('analyst', [plant.site.id]),
  );

  await openSettings(analyst);

  await expect(analyst.getText('Alarms')).toBeVisible();
  await expect(
    analyst.getControl('Diagnostic assistant, Northgate Mill', 'switch'),
  ).toBeVisible();
});
