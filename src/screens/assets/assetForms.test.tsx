import {screen} from '@testing-library/react-native';
import {buildPoint} from '../../../dev/builders';
import {createPlant} from '../../../test/plant';
import {pressControl, typeText} from '../../../test/renderApp';
import {renderScreen} from '../../../test/renderScreen';
import {AssetFormScreen} from './AssetFormScreen';
import {DuplicateAssetScreen} from './DuplicateAssetScreen';

function createAdminPlant() {
  return createPlant({role: 'admin', asset: {tagCode: 'P-101'}});
}

async function editAsset() {
  const {server, asset} = createAdminPlant();
  const {waitForSave} = await renderScreen(server, AssetFormScreen, {
    assetId: asset.id,
  });
  return async function saveAsset() {
    await pressControl('Save');
    await waitForSave();
    return server.getRecord(asset.id);
  };
}

it('refuses a tag code that differs from another only in case', async () => {
  await renderScreen(createAdminPlant().server, AssetFormScreen, {});
  await typeText('Tag code', ' p-101');

  await pressControl('Save');

  expect(
    await screen.findByText('Cooling pump already has this tag code.'),
  ).toBeOnTheScreen();
});

it('lets an edited asset keep its own tag code', async () => {
  const saveAsset = await editAsset();

  await typeText('Name', 'Standby pump');

  expect(await saveAsset()).toMatchObject({
    name: 'Standby pump',
    tagCode: 'P-101',
  });
});

it('clears rpm when an asset becomes static', async () => {
  const saveAsset = await editAsset();

  await pressControl('Static', 'radio');

  expect(await saveAsset()).toMatchObject({assetType: 'static', rpm: null});
});

it('saves the bearing orders that the calculator returns', async () => {
  const saveAsset = await editAsset();
  await pressControl('Calculate from geometry');
  await typeText('Balls or rollers per row', '9');
  await typeText('Ball or roller diameter', '0.3126');
  await typeText('Pitch diameter', '1.537');

  await pressControl('Calculate');

  expect((await saveAsset()).bearing.bpfo).toBe(3.5848);
});

it("gives a template's vibration points the chosen ISO limits", async () => {
  const {server} = createAdminPlant();
  const {waitForSave} = await renderScreen(server, AssetFormScreen, {});
  await pressControl('Template, No template');
  await pressControl(/^Gearbox,/, 'radio');
  await pressControl('Vibration limits, Site default');
  await pressControl(/^15–300 kW, rigid/, 'radio');
  await typeText('Name', 'Reel drive');
  await typeText('Running speed', '990');

  await pressControl('Save');

  await waitForSave();
  const [, ...points] = server.listRecords('point');
  expect(points.map(({name, alarm}) => [name, alarm])).toEqual([
    ['Input shaft H', 4.5],
    ['Input shaft A', 4.5],
    ['Output shaft H', 4.5],
    ['Output shaft A', 4.5],
    ['Sump temperature', null],
    ['Sump oil', null],
    ['Leak check', 4],
  ]);
});

it('duplicates an asset with the points that are not ad hoc', async () => {
  const {server, asset} = createAdminPlant();
  server.insertRecord('point', buildPoint(asset, {name: 'Base', adHoc: true}));
  const {waitForSave} = await renderScreen(server, DuplicateAssetScreen, {
    assetId: asset.id,
  });

  await pressControl('Save');

  await waitForSave();
  const [, copy] = server.listRecords('node');
  expect(copy).toMatchObject({name: 'Cooling pump copy', tagCode: null});
  expect(
    server.listRecords('point').filter(point => point.assetId === copy.id),
  ).toMatchObject([{name: 'Motor DE H', warn: 4.5, alarm: 7.1}]);
});
