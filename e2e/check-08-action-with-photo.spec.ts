import {
  editCaption,
  restartAndOpenAction,
  waitUntilSynced,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {takePhoto} from './support/photos';

const TITLE = 'Replace the guard';

test.beforeEach(async ({technician}) => {
  await technician.setControls({isOnline: false});
  await technician.pressControl('Actions', 'tab');
  await technician.pressControl('Raise action');
  await technician.pressControl('Asset, Choose an asset');
  await technician.pressControl('Cooling pump', 'radio');
  await technician.typeText('Title', TITLE);
  await technician.pressControl(/^Add a photo/);
  await takePhoto(technician);
  await technician.getControl('Photo 1', 'img').waitFor();
});

test('shows the photo with its edited caption after a restart', async ({
  technician,
}) => {
  await editCaption(technician, 'Photo 1', 'Crack at the hinge');

  await restartAndOpenAction(technician, TITLE);

  await expect(
    technician.getControl('Crack at the hinge', 'img'),
  ).toBeVisible();
});

test('shows the photo on a second phone, also offline', async ({
  technician,
  plant,
  openPhone,
}) => {
  await technician.setControls({isOnline: true});
  await waitUntilSynced(technician);
  const admin = await openPhone(plant.adminEmail);
  await restartAndOpenAction(admin, TITLE);
  await admin.getControl('Photo 1', 'img').waitFor();

  await admin.setControls({isOnline: false});
  await restartAndOpenAction(admin, TITLE);

  await expect(admin.getControl('Photo 1', 'img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
