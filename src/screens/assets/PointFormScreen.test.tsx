import {createPlant} from '../../../test/plant';
import {pressControl, typeText} from '../../../test/renderApp';
import {renderScreen} from '../../../test/renderScreen';
import {PointFormScreen} from './PointFormScreen';

const ALARM_DEFAULTS = [
  {technique: 'vibration', warn: 2.8, alarm: 4.5},
  {technique: 'temperature', warn: 75, alarm: 90},
];

async function startNewPoint() {
  const {server, asset} = createPlant({
    role: 'admin',
    site: {alarmDefaults: ALARM_DEFAULTS},
  });
  const {waitForSave} = await renderScreen(server, PointFormScreen, {
    assetId: asset.id,
  });
  await typeText('Name', 'Pump DE');
  return async function savePoint() {
    await pressControl('Save');
    await waitForSave();
    return server.listRecords('point').at(-1);
  };
}

async function chooseTechnique(label) {
  await pressControl(/^Technique,/);
  await pressControl(label, 'radio');
}

it("starts a point with the site's default limits", async () => {
  const savePoint = await startNewPoint();

  expect(await savePoint()).toMatchObject({warn: 2.8, alarm: 4.5});
});

it("adds a point after the asset's other points", async () => {
  const savePoint = await startNewPoint();

  expect((await savePoint()).sortIndex).toBe(1);
});

it('takes the unit and limits of the last chosen technique', async () => {
  const savePoint = await startNewPoint();

  await chooseTechnique('Visual inspection');
  await chooseTechnique('Temperature');

  expect(await savePoint()).toMatchObject({
    axis: 'none',
    unit: '°C',
    warn: 75,
    alarm: 90,
  });
});

it("saves a process point's unit and low limit", async () => {
  const savePoint = await startNewPoint();
  await chooseTechnique('Process parameter');

  await typeText('Unit', 'bar');
  await typeText('Low alarm', '3');

  expect(await savePoint()).toMatchObject({unit: 'bar', lowAlarm: 3});
});

it("removes a point's own speed when the override is switched off", async () => {
  const {server, point} = createPlant({role: 'admin', point: {rpm: 740}});
  const {waitForSave} = await renderScreen(server, PointFormScreen, {
    pointId: point.id,
  });

  await pressControl(/^Own speed and bearing/, 'switch');
  await pressControl('Save');

  await waitForSave();
  expect(server.getRecord(point.id).rpm).toBeNull();
});
