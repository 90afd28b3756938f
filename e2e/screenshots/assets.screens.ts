import {buildArea, buildAsset, buildSite} from '../../dev/builders';
import {createSignedInApi, postRecord} from '../../dev/stack/accounts';
import {createAccount, test} from '../support/fixtures';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

const LONG_NAME =
  'Secondary condensate extraction pump, north basement, standby unit 2 of 3';

async function openCoolingPump(openPhone) {
  const phone = await openPhone('admin@example.com');
  await phone.pressControl('Tree', 'tab');
  await phone.expandNode('Pump house');
  await phone.expandNode('Cooling pump 2');
  return phone;
}

test('empty states', async ({openPhone}) => {
  const email = await createAccount('admin');
  const admin = await openPhone(email);
  await saveScreenshots(admin, 'home-no-site');

  const api = await createSignedInApi(process.env.E2E_API_URL, email);
  const site = await postRecord(api, 'site', buildSite());
  await admin.start();
  await admin.getControl('Add your first asset').waitFor();
  await saveScreenshots(admin, 'home-no-assets');
  await admin.pressControl('Tree', 'tab');
  await saveScreenshots(admin, 'tree-empty');

  const technician = await openPhone(
    await createAccount('technician', [site.id]),
  );
  await saveScreenshots(technician, 'home-ask-admin');
});

test('long names', async ({plant: {api, site, adminEmail}, openPhone}) => {
  await postRecord(api, 'node', buildArea(site));
  await postRecord(api, 'node', buildAsset(site, {name: LONG_NAME}));
  const phone = await openPhone(adminEmail);
  await phone.pressControl('Tree', 'tab');
  await phone.expandNode('Pump house');
  await phone.expandNode(LONG_NAME);
  await saveScreenshots(phone, 'tree-long-names');
  await phone.pressControl('Asset details');
  await phone.getText('No points yet').waitFor();
  await saveScreenshots(phone, 'asset-empty');
});

test('Tree editing', async ({openPhone}) => {
  const phone = await openCoolingPump(openPhone);
  await saveScreenshots(phone, 'tree-admin');
  await phone.pressControl('Edit tree');
  await saveScreenshots(phone, 'tree-editing');
  await phone.pressControl('Options for Pump house');
  await saveScreenshots(phone, 'tree-area-menu');
  await phone.pressControl('Delete');
  await saveScreenshots(phone, 'tree-delete');
  await phone.pressControl('Cancel');
  await phone.pressControl('Options for Cooling pump 2');
  await phone.pressControl('Rename');
  await saveScreenshots(phone, 'tree-rename');
  await phone.pressControl('Cancel');
  await phone.typeText('Search name or tag code', 'turbine');
  await saveScreenshots(phone, 'tree-no-match');
  await phone.pressControl('Clear search');
  await phone.pressControl('Options for Motor DE H');
  await phone.pressControl('Move');
  await saveScreenshots(phone, 'tree-move');
});

test('Asset detail and point form', async ({openPhone}) => {
  const phone = await openCoolingPump(openPhone);
  await phone.pressControl('Asset details');
  await saveScreenshots(phone, 'asset');
  await scrollScreen(phone, 2000);
  await saveScreenshots(phone, 'asset-scrolled');
  await phone.pressControl('Add point');
  await saveScreenshots(phone, 'point-form');
  await phone.pressControl(/^ISO 10816-3 preset,/);
  await saveScreenshots(phone, 'point-form-presets');
  await phone.pressControl(/^15–300 kW, rigid/, 'radio');
  await phone.pressControl(/^Own speed and bearing/, 'switch');
  await saveScreenshots(phone, 'point-form-scrolled');
  await phone.pressControl(/^Technique,/);
  await phone.pressControl('Temperature', 'radio');
  await phone.getControl('Technique, Temperature').waitFor();
  await phone.typeText('Warning', '90');
  await phone.typeText('Alarm', '75');
  await phone.pressControl('Save');
  await scrollScreen(phone, 2000);
  await saveScreenshots(phone, 'point-form-errors');
});

test('asset form', async ({openPhone}) => {
  const phone = await openCoolingPump(openPhone);
  await phone.pressControl('Add asset or area');
  await phone.pressControl('Add asset');
  await saveScreenshots(phone, 'asset-form');
  await phone.pressControl('Template, No template');
  await phone.pressControl(/^Motor and pump,/, 'radio');
  await phone.typeText('Tag code', 'p-101');
  await phone.pressControl('Save');
  await saveScreenshots(phone, 'asset-form-errors');
  await phone.pressControl('Calculate from geometry');
  await phone.typeText('Balls or rollers per row', '9');
  await phone.typeText('Ball or roller diameter', '7.94');
  await phone.typeText('Pitch diameter', '39.04');
  await saveScreenshots(phone, 'asset-form-calculator');
  await phone.pressControl('Calculate');
  await saveScreenshots(phone, 'asset-form-bearing');
});
