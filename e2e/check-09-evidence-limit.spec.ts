import {buildEvidence} from '../dev/builders';
import {postMedia, postRecord} from '../dev/stack/accounts';
import {postAction, restartAndOpenAction} from './support/actions';
import {expect, test} from './support/fixtures';
import {drawPhoto, takePhoto} from './support/photos';

test('disables Add and says why when the action has 10 evidence items', async ({
  technician,
  plant,
}) => {
  await postAction(
    plant,
    Array(10).fill(await drawPhoto(technician, 'bearing', 200)),
  );

  await restartAndOpenAction(technician);

  await expect(technician.getControl('Add evidence')).toBeDisabled();
  await expect(
    technician.getText('An action holds at most 10 evidence items'),
  ).toBeVisible();
});

test('keeps the photo and shows the failure when another phone added the tenth item', async ({
  technician,
  plant,
}) => {
  const jpeg = await drawPhoto(technician, 'bearing', 200);
  const action = await postAction(plant, Array(9).fill(jpeg));
  await restartAndOpenAction(technician);
  await technician.getText('9 of 10').waitFor();
  await technician.setControls({isOnline: false});
  const mediaKey = await postMedia(plant.api, action.siteId, jpeg);
  await postRecord(plant.api, 'evidence', buildEvidence(action, {mediaKey}));
  await technician.pressControl('Add evidence');
  await takePhoto(technician);

  await technician.setControls({isOnline: true});

  await expect(technician.getText('Not everything has synced')).toBeVisible();
  await expect(technician.getControl('Photo 11', 'img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
