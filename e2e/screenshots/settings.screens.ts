import {test} from '../support/fixtures';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

async function openSettings(phone) {
  await phone.pressControl('More options');
  await phone.pressControl('Settings');
  await phone.getText('Units').waitFor();
}

test('Settings of a technician', async ({technician}) => {
  await openSettings(technician);
  await saveScreenshots(technician, 'settings-technician');
});

test('Settings and Alarms of an admin', async ({openPhone}) => {
  const phone = await openPhone('admin@example.com');
  await saveScreenshots(phone, 'home-admin');
  await openSettings(phone);
  await saveScreenshots(phone, 'settings');
  await scrollScreen(phone, 2000);
  await saveScreenshots(phone, 'settings-scrolled');
  await phone.pressControl(/^Alarms,/);
  await saveScreenshots(phone, 'alarms');
  await phone.pressControl(/^Lubrication,/);
  await saveScreenshots(phone, 'alarm-default');
  await phone.pressControl('Close');
  await phone.pressControl('Point limits', 'radio');
  await saveScreenshots(phone, 'alarms-points');
  await phone.typeText('Search asset or point', 'deaerator');
  await phone.pressControl(/^Pressure,/);
  await saveScreenshots(phone, 'point-limits');
});
