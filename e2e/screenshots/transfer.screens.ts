import {readFile} from 'node:fs/promises';
import {test} from '../support/fixtures';
import {
  chooseRegister,
  openTransferScreen,
  SAMPLE_REGISTER_PATH,
} from '../support/transfer';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

const INVALID_REGISTER = `Asset;RPM;Point;Technique;Warning;Alarm;Maker
Pump 1;1.480;DE;vibration;;;KSB
Pump 2;990;DE;ultrasound;;;KSB
Pump 3;990;DE;vibration;8;7;KSB`;

function createFile(name, text) {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(text)};
}

test('Import register', async ({plant, openPhone}) => {
  const phone = await openPhone(plant.adminEmail);
  await openTransferScreen(phone, 'Import asset register');
  await saveScreenshots(phone, 'import');
  await chooseRegister(
    phone,
    createFile('Plant list, final copy (2).csv', INVALID_REGISTER),
  );
  await phone.getText('3 problems to fix').waitFor();
  await saveScreenshots(phone, 'import-problems');

  const sample = await readFile(SAMPLE_REGISTER_PATH, 'utf8');
  const update = ',Cooling pump,,,1490,,,,,,Motor DE H,vibration,H,,5.6,9';
  await chooseRegister(phone, createFile('register.csv', sample + update));
  await phone.getControl('Import').waitFor();
  await saveScreenshots(phone, 'import-preview');
  await scrollScreen(phone, 360);
  await saveScreenshots(phone, 'import-preview-scrolled');
  await phone.pressControl('Import');
  await phone.getText('Register imported').waitFor();
  await saveScreenshots(phone, 'import-done');
});

test('Export of a point', async ({openPhone}) => {
  const phone = await openPhone('analyst@example.com');
  await phone.pressControl('Tree', 'tab');
  await phone.pressControl(/^Pump house,/);
  await phone.openPoint('Cooling pump 1');
  await phone.pressControl('More options');
  await phone.pressControl('Export readings');
  await phone.getControl('Create CSV').waitFor();
  await saveScreenshots(phone, 'export');
  await phone.pressControl(/^Actions,/, 'radio');
  await phone.pressControl('Create CSV');
  await phone.getText('Nothing to export').waitFor();
  await saveScreenshots(phone, 'export-empty');
  await phone.pressControl('Change');
  await phone.setControls({isOnline: false});
  await saveScreenshots(phone, 'export-offline');
});

test('Condition report', async ({openPhone}) => {
  const phone = await openPhone('analyst@example.com');
  await openTransferScreen(phone, 'Condition report');
  await saveScreenshots(phone, 'report');

  let changes = {status: 'running', progress: 0.4};
  await phone.page.route('**/jobs/*', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), ...changes},
    });
  });
  await phone.pressControl('Create PDF');
  await phone.getText('40 % done').waitFor();
  await saveScreenshots(phone, 'report-progress');
  changes = {status: 'failed', progress: 0};
  await phone.getText('The file was not created').waitFor();
  await saveScreenshots(phone, 'report-failed');

  await phone.page.unrouteAll();
  await phone.pressControl('Create PDF');
  await phone.getText('Your file is ready').waitFor();
  await saveScreenshots(phone, 'report-ready');
});
