import {createAccount, expect, test} from './support/fixtures';
import {postTemperaturePoint, saveTemperature} from './support/sync';

let phone;
let point;

test.beforeEach(async ({plant, openPhone}) => {
  point = await postTemperaturePoint(plant);
  phone = await openPhone(await createAccount('technician', [plant.site.id]));
  await phone.setControls({isOnline: false});
  await phone.openPoint('Cooling pump', point.name);
  await saveTemperature(phone, '61.5');
});

test('shows an offline reading as local, then as synced within 30 s of reconnecting', async ({
  plant,
}) => {
  await expect(phone.getText(/· Saved on this phone$/)).toBeVisible();

  await phone.setControls({isOnline: true});

  await expect(phone.getText(/· Synced$/)).toBeVisible({timeout: 30_000});
  const {readings} = await plant.api.listPointReadings(point.id, null);
  expect(readings).toMatchObject([{overall: 61.5}]);
});

test('keeps the session and the reading across an offline restart', async () => {
  await phone.start();

  await expect(phone.getText('Offline · 1 waiting')).toBeVisible();
});
