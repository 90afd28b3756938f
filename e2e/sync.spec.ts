import {buildEvidence} from '../dev/builders';
import {postMedia, postRecord} from '../dev/stack/accounts';
import {postAction, restartAndOpenAction} from './support/actions';
import {createAccount, expect, test} from './support/fixtures';
import {drawPhoto, takePhoto} from './support/photos';
import {postTemperaturePoint, restartAndOpenSync} from './support/sync';

test('shows a reading from one phone on another without a refresh', async ({
  plant,
  openPhone,
}) => {
  const point = await postTemperaturePoint(plant);
  const technician = await openPhone(
    await createAccount('technician', [plant.site.id]),
  );
  const admin = await openPhone(plant.adminEmail);
  await technician.openPoint('Cooling pump', point.name);
  await admin.openPoint('Cooling pump', point.name);
  await technician.pressControl('Measure');
  await technician.typeText('Temperature', '61.5');

  const startTime = Date.now();
  await technician.pressControl('Save');

  // The timeout is well below the 60 s between polls. The time is reported, not asserted.
  await expect(admin.getText('61.5')).toBeVisible();
  console.info(`From Save to the other phone: ${Date.now() - startTime} ms`);
});

test('fails an eleventh evidence item visibly and keeps its photo', async ({
  plant,
  technician,
}) => {
  const jpeg = await drawPhoto(technician, 'nameplate', 200);
  const action = await postAction(plant, Array(9).fill(jpeg));
  await restartAndOpenAction(technician);
  await technician.getControl('Photo 9', 'img').waitFor();
  await technician.setControls({isOnline: false});
  await technician.pressControl('Add evidence');
  await takePhoto(technician);
  await technician.getControl('Photo 10', 'img').waitFor();
  const mediaKey = await postMedia(plant.api, plant.site.id, jpeg);
  await postRecord(plant.api, 'evidence', buildEvidence(action, {mediaKey}));

  await technician.setControls({isOnline: true});

  await restartAndOpenSync(technician, /^1 failed to sync$/);
  await expect(
    technician.getText(/^This action already has 10 evidence items/),
  ).toBeVisible();
  await expect(technician.getControl('New photo', 'img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
