import {expect, test} from './support/fixtures';

test.beforeEach(async ({technician}) => {
  await technician.setControls({signal: {kind: 'sine', velocity: 7.5}});
  await technician.openPoint();
  await technician.pressControl('Measure');
  await technician.pressControl('1 kHz', 'radio');
  await technician.pressControl('Capture');
  await technician.pressControl('Save');
});

test('shows alarm on the point, the asset and Home after saving 7.5 mm/s', async ({
  technician,
}) => {
  await technician.pressControl('Back');

  await expect(
    technician.getControl('Motor DE H, Today, 7.50 mm/s, Alarm'),
  ).toBeVisible();
  await expect(
    technician.getControl('Cooling pump, 1480 RPM, Alarm'),
  ).toBeVisible();
  await technician.pressControl('Home', 'tab');
  await expect(technician.getControl('In alarm, 1')).toBeVisible();
});

test('shows the saved spectrum on a second phone', async ({
  technician,
  plant,
  openPhone,
}) => {
  await technician.getText(/· Synced$/).waitFor();

  const admin = await openPhone(plant.adminEmail);
  await admin.openPoint();

  await expect(admin.getText('24.7 Hz · 7.50 mm/s')).toBeVisible();
});
