import {postAction, restartAndOpenAction} from '../support/actions';
import {createAccount, test} from '../support/fixtures';
import {takePhoto} from '../support/photos';
import {
  postTemperaturePoint,
  restartAndOpenSync,
  saveTemperature,
} from '../support/sync';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

function refuseWrites({page}, path, status, code) {
  return page.route(`**/api/${path}`, route =>
    route.fulfill({status, json: {code, message: code, field: null}}),
  );
}

test('the Sync screen in each state', async ({plant, openPhone}) => {
  const point = await postTemperaturePoint(
    plant,
    'Drive-end bearing housing, behind the coupling guard',
  );
  await postAction(plant);
  const phone = await openPhone(
    await createAccount('technician', [plant.site.id]),
  );
  await phone.pressControl(/^Synced/);
  await phone.getText('Ready for offline work').waitFor();
  await saveScreenshots(phone, 'sync-done');

  await phone.setControls({isOnline: false});
  await restartAndOpenAction(phone);
  await phone.pressControl('Add evidence');
  await takePhoto(phone);
  await phone.getControl('Photo 1', 'img').waitFor();
  await phone.pressControl('More options, Photo 1');
  await phone.pressControl('Edit caption');
  await phone.typeText('Caption', 'Oil leak');
  await phone.pressControl('Save');
  await phone.getControl('Oil leak').waitFor();
  await phone.start();
  await phone.openPoint('Cooling pump', point.name);
  await saveTemperature(phone, '61.5');
  await phone.start();
  await phone.getText(/^Offline/).waitFor();
  await saveScreenshots(phone, 'sync-home-offline');
  await restartAndOpenSync(phone, /^Offline/);
  await saveScreenshots(phone, 'sync-offline');

  await refuseWrites(phone, 'actions/*/evidence', 409, 'evidence_limit');
  await refuseWrites(phone, 'readings', 500, 'http_500');
  await phone.setControls({isOnline: true});
  await phone.getText(/Next try at/).waitFor();
  await saveScreenshots(phone, 'sync-failed');
  await scrollScreen(phone, 400);
  await saveScreenshots(phone, 'sync-failed-scrolled');
  await phone.pressControl('Discard');
  await saveScreenshots(phone, 'sync-discard');
  await phone.pressControl('Cancel');
  await phone.pressControl('Back');
  await saveScreenshots(phone, 'sync-home-failed');
});
