import {addDays} from 'date-fns/addDays';
import {buildEvidence, buildPointReading} from '../../dev/builders';
import {postRecord} from '../../dev/stack/accounts';
import {toDueDate} from '../../src/domain/actions';
import {
  editCaption,
  editTitle,
  postAction,
  restartAndOpenAction,
  waitUntilSynced,
} from '../support/actions';
import {test} from '../support/fixtures';
import {drawPhoto, takePhoto} from '../support/photos';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

const LONG_TITLE =
  'Replace the flexible coupling insert and realign the motor to the pump during the next planned shutdown of the line';

const getDate = dayOffset => addDays(new Date(), dayOffset);

function postReading({api, point}, overall, dayOffset) {
  const takenAt = getDate(dayOffset).toISOString();
  return postRecord(
    api,
    'reading',
    buildPointReading(point, {overall, takenAt}),
  );
}

test('action list and form', async ({technician: phone, plant}) => {
  await phone.pressControl('Actions', 'tab');
  await saveScreenshots(phone, 'actions-empty');
  await phone.pressControl('Raise action');
  await phone.getText('New action').waitFor();
  await phone.pressControl('Raise action');
  await saveScreenshots(phone, 'action-form-invalid');
  await phone.pressControl('Asset, Choose an asset');
  await saveScreenshots(phone, 'action-asset-picker');

  await postReading(plant, 7.5, 0);
  await postAction(plant, [], {
    title: LONG_TITLE,
    priority: 'high',
    createdAt: getDate(-20).toISOString(),
    dueDate: toDueDate(getDate(-2)),
  });
  await phone.start();
  await phone.openPoint();
  await phone.getText('7.50').waitFor();
  await phone.pressControl('Raise action');
  await phone.getText('This asset already has an open action').waitFor();
  await saveScreenshots(phone, 'action-form-prefilled');
  await scrollScreen(phone, 1000);
  await saveScreenshots(phone, 'action-form-scrolled');
  await phone.setControls({isOnline: false});
  await phone.pressControl('Urgent', 'radio');
  await phone.pressControl('Raise action');
  await phone.getControl('Edit action').waitFor();
  await phone.start();
  await phone.pressControl('Actions', 'tab');
  await saveScreenshots(phone, 'actions-list');
  await phone.typeText('Search actions', 'gearbox');
  await saveScreenshots(phone, 'actions-no-match');
});

test('action detail', async ({technician: phone, plant}) => {
  await postReading(plant, 5.2, -7);
  await postReading(plant, 7.5, 0);
  await postAction(plant, [], {
    priority: 'urgent',
    description:
      'Rumble at the drive end, and the housing is hot. Grease is dark at the relief plug.',
    dueDate: toDueDate(getDate(3)),
  });
  await restartAndOpenAction(phone);
  await phone.pressControl('Add evidence');
  await saveScreenshots(phone, 'action-add-evidence');
  await takePhoto(phone, 'bearing');
  await editCaption(phone, 'Photo 1', 'Grease at relief plug');
  await phone.pressControl('Add evidence');
  await takePhoto(phone, 'nameplate');
  await phone.getControl('Photo 2').waitFor();
  await phone.setControls({isCameraAllowed: false});
  await phone.pressControl('Add evidence');
  await saveScreenshots(phone, 'action-camera-denied');
  await phone.pressControl('Attach a reading');
  await saveScreenshots(phone, 'action-reading-picker');
  await phone.pressControl(/^Motor DE H, Today/);
  await phone.getText('3 of 10').waitFor();
  await waitUntilSynced(phone);
  await scrollScreen(phone, -1000);
  await saveScreenshots(phone, 'action-detail');
  await phone.pressControl('Grease at relief plug');
  await saveScreenshots(phone, 'action-photo-viewer');
  await phone.pressControl('More options, Grease at relief plug');
  await saveScreenshots(phone, 'action-evidence-menu');
  await phone.pressControl('Edit caption');
  await saveScreenshots(phone, 'action-caption');
});

test('closed action', async ({plant, openPhone}) => {
  const reading = await postReading(plant, 7.5, -9);
  await postReading(plant, 1.8, -1);
  const action = await postAction(plant, [], {
    pointId: plant.point.id,
    priority: 'high',
    createdAt: getDate(-8).toISOString(),
  });
  await postRecord(
    plant.api,
    'evidence',
    buildEvidence(action, {readingId: reading.id}),
  );
  const phone = await openPhone(plant.adminEmail);
  await restartAndOpenAction(phone);
  await phone.pressControl('Close action');
  await phone.typeText(
    'Closing note',
    'New 6313 fitted. The outer race was spalled.',
  );
  await saveScreenshots(phone, 'action-close');
  await phone.pressControl('Close action');
  await phone.getControl('Reopen').waitFor();
  await waitUntilSynced(phone);
  await saveScreenshots(phone, 'action-closed');
  await phone.pressControl('Edit action');
  await saveScreenshots(phone, 'action-edit');
});

test('action problems', async ({technician: phone, plant, openPhone}) => {
  await postAction(
    plant,
    Array(10).fill(await drawPhoto(phone, 'bearing', 400)),
  );
  await phone.page.route('**/api/media/*', route => route.abort());
  await restartAndOpenAction(phone);
  await phone.getText('10 of 10').waitFor();
  await phone.setControls({isOnline: false});
  await scrollScreen(phone, 2000);
  await saveScreenshots(phone, 'action-full-offline');

  await editTitle(phone, 'Replace both motor bearings');
  const admin = await openPhone(plant.adminEmail);
  await restartAndOpenAction(admin);
  await editTitle(admin, LONG_TITLE);
  await waitUntilSynced(admin);
  await phone.page.unrouteAll();
  await phone.setControls({isOnline: true});
  await phone.getText('Your edit was not applied').waitFor();
  await phone.getControl('Photo 1', 'img').waitFor();
  await scrollScreen(phone, -2000);
  await saveScreenshots(phone, 'action-dropped-edit');
  await phone.pressControl('Back');
  await saveScreenshots(phone, 'actions-dropped-edit');
});
