import {buildPointReading} from '../dev/builders';
import {postRecord} from '../dev/stack/accounts';
import {expect, test} from './support/fixtures';

async function openSettings(phone) {
  await phone.pressControl('More options');
  await phone.pressControl('Settings');
}

test('shows values in in/s after the unit is changed', async ({
  plant,
  openPhone,
}) => {
  await postRecord(
    plant.api,
    'reading',
    buildPointReading(plant.point, {overall: 2.54}),
  );
  const phone = await openPhone(plant.adminEmail);
  await openSettings(phone);

  await phone.pressControl('in/s', 'radio');

  await phone.pressControl('Back');
  await phone.pressControl('Tree', 'tab');
  await expect(phone.getText('0.100 in/s')).toBeVisible();
});

test('switches the language at once', async ({technician}) => {
  await openSettings(technician);

  await technician.pressControl('Language, Same as the phone');
  await technician.pressControl('Español', 'radio');

  await expect(technician.getText('Ajustes')).toBeVisible();
});

test("changes a point's status as soon as its limit is saved", async ({
  plant,
  openPhone,
}) => {
  await postRecord(
    plant.api,
    'reading',
    buildPointReading(plant.point, {overall: 6}),
  );
  const phone = await openPhone(plant.adminEmail);
  await openSettings(phone);
  await phone.pressControl(/^Alarms,/);
  await phone.pressControl('Point limits', 'radio');
  await phone.pressControl(/^Motor DE H, Warning/);
  await phone.typeText('Alarm', '5,5');

  await phone.pressControl('Save');

  await phone.getControl(/^Motor DE H, .*Alarm\s5\.5/).waitFor();
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await expect(phone.getControl('In alarm, 1')).toBeVisible();
});
