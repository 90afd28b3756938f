import {screen} from '@testing-library/react-native';
import {buildPoint} from '../../../dev/builders';
import {createPlant} from '../../../test/plant';
import {pressControl, typeText} from '../../../test/renderApp';
import {renderScreen} from '../../../test/renderScreen';
import {AlarmDefaultScreen} from './AlarmDefaultScreen';

const OIL_DEFAULT = {technique: 'oil', warn: 500, alarm: 1000};
const APPLY_SWITCH = /^Also apply to 1 point without limits/;

async function typeVibrationDefault() {
  const plant = createPlant({
    role: 'analyst',
    site: {alarmDefaults: [OIL_DEFAULT]},
  });
  const unsetPoint = plant.server.insertRecord(
    'point',
    buildPoint(plant.asset, {warn: null, alarm: null}),
  );
  const {waitForSave} = await renderScreen(plant.server, AlarmDefaultScreen, {
    technique: 'vibration',
  });
  await screen.findByRole('switch', {name: APPLY_SWITCH});
  await typeText('Warning', '2.8');
  await typeText('Alarm', '4');
  return {...plant, unsetPoint, waitForSave};
}

it('saves a default beside those of other techniques', async () => {
  const {server, site, waitForSave} = await typeVibrationDefault();

  await pressControl('Save');

  await waitForSave();
  expect(server.getRecord(site.id).alarmDefaults).toEqual([
    OIL_DEFAULT,
    {technique: 'vibration', warn: 2.8, alarm: 4},
  ]);
});

it('leaves existing points unchanged by default', async () => {
  const {server, unsetPoint, waitForSave} = await typeVibrationDefault();

  await pressControl('Save');

  await waitForSave();
  expect(server.getRecord(unsetPoint.id).alarm).toBeNull();
});

it('applies the default only to points without limits', async () => {
  const {server, point, unsetPoint, waitForSave} = await typeVibrationDefault();

  await pressControl(APPLY_SWITCH, 'switch');
  await pressControl('Save');

  await waitForSave();
  expect(server.getRecord(unsetPoint.id).alarm).toBe(4);
  expect(server.getRecord(point.id).alarm).toBe(7.1);
});
