import {buildSite} from '../dev/builders';
import {createSignedInApi, postRecord} from '../dev/stack/accounts';
import {createAccount, expect, test} from './support/fixtures';

const POINTS = [
  {name: 'Motor DE H', technique: 'Vibration', expected: '3.00 mm/s'},
  {name: 'Motor DE', technique: 'Temperature', expected: '−5.0 °C'},
  {name: 'Seal check', technique: 'Visual inspection', expected: 'Fail'},
  {
    name: 'Outlet',
    technique: 'Process parameter',
    unit: 'bar',
    expected: '7.5 bar',
  },
  {name: 'Motor grease', technique: 'Lubrication', expected: '12 g'},
  {name: 'Sump', technique: 'Oil analysis', expected: '140 ppm'},
];

async function createAssetWithPoints(admin) {
  await admin.pressControl('Add your first asset');
  await admin.typeText('Name', 'Cooling pump');
  await admin.typeText('Running speed', '1480');
  await admin.pressControl('Save');
  for (const {name, technique, unit} of POINTS) {
    await admin.pressControl('Add point');
    await admin.pressControl(/^Technique,/);
    await admin.pressControl(technique, 'radio');
    await admin.getControl(`Technique, ${technique}`).waitFor();
    await admin.typeText('Name', name);
    if (unit) {
      await admin.typeText('Unit', unit);
    }
    await admin.pressControl('Save');
    await admin.getControl(new RegExp(`^${name},`)).waitFor();
  }
  await admin.pressControl('Back');
}

async function createRoute(admin) {
  await admin.pressControl('Routes', 'tab');
  await admin.pressControl('New route');
  await admin.typeText('Name', 'Weekly');
  await admin.pressControl(/^Choose points,/);
  await admin.pressControl('Choose all');
  await admin.pressControl('Done');
  await admin.pressControl('Save');
  await admin.pressControl('Home', 'tab');
  await admin.getControl('Start, Weekly').waitFor();
  await admin.getText(/^Synced/).waitFor();
}

async function waitForPoint(technician, position) {
  await technician.getText(`Cooling pump · point ${position} of 6`).waitFor();
}

async function walkFirstHalf(technician) {
  await technician.pressControl('Start, Weekly');
  await technician.pressControl('Capture Motor DE H');
  await technician.pressControl('1 kHz', 'radio');
  await technician.pressControl('Capture');
  await technician.pressControl('Save and next');

  await waitForPoint(technician, 2);
  await technician.typeText('Temperature', '-5');
  await technician.pressControl('Save and next');

  await waitForPoint(technician, 3);
  await technician.pressControl('Fail', 'radio');
  await technician.pressControl('4', 'radio');
  await technician.pressControl('Save and next');
  await waitForPoint(technician, 4);
}

async function walkSecondHalf(technician) {
  await technician.pressControl('Resume, Weekly');
  await technician.pressControl('Enter Outlet');
  await technician.typeText('Value', '7,5');
  await technician.pressControl('Save and next');

  await waitForPoint(technician, 5);
  await technician.typeText('Grease', '12');
  await technician.pressControl('Save and next');

  await waitForPoint(technician, 6);
  await technician.typeText('Water', '140');
  await technician.pressControl('Save');
  await technician.pressControl('Finish run');
}

test('delivers a run of all six techniques, walked offline with a restart, to a second phone', async ({
  openPhone,
}) => {
  test.slow();
  const adminEmail = await createAccount('admin');
  const api = await createSignedInApi(process.env.E2E_API_URL, adminEmail);
  const siteIds = [(await postRecord(api, 'site', buildSite())).id];

  const admin = await openPhone(adminEmail);
  await createAssetWithPoints(admin);
  await createRoute(admin);

  const technician = await openPhone(
    await createAccount('technician', siteIds),
  );
  await technician.getControl('Start, Weekly').waitFor();
  await technician.setControls({
    isOnline: false,
    signal: {kind: 'sine', velocity: 3},
  });
  await walkFirstHalf(technician);
  await technician.start();
  await expect(technician.getText('3 of 6 points')).toBeVisible();
  await walkSecondHalf(technician);
  await expect(technician.getText('Run finished')).toBeVisible();
  await technician.pressControl('Done');
  await expect(technician.getText(/^Offline · \d+ waiting$/)).toBeVisible();
  await technician.setControls({isOnline: true});
  await technician.getText(/^Synced/).waitFor();

  const analyst = await openPhone(await createAccount('analyst', siteIds));
  await analyst.pressControl('Routes', 'tab');
  await analyst.pressControl('Weekly, 6 points · every 7 days, Due in 7 days');
  await analyst.pressControl('Past runs', 'radio');
  await analyst.pressControl(/Test technician · 6 done$/);
  for (const {name, expected} of POINTS) {
    await expect(
      analyst.getControl(new RegExp(`^${name}, Cooling pump, ${expected},`)),
    ).toBeVisible();
  }
  await analyst.pressControl(/^Motor DE H, Cooling pump,/);
  await expect(analyst.getText('24.7 Hz · 3.00 mm/s')).toBeVisible();
});
