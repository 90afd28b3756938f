import {screen} from '@testing-library/react-native';
import {createPlant} from '../../../test/plant';
import {pressControl, typeText} from '../../../test/renderApp';
import {renderScreen} from '../../../test/renderScreen';
import {i18n} from '../../i18n';
import {PointLimitsScreen} from './PointLimitsScreen';

const VIBRATION = {technique: 'vibration', warn: 1.125, alarm: 7.1};
const TEMPERATURE = {technique: 'temperature', warn: -5.5, alarm: 75.3};

async function openLimits(point, settings, role = 'analyst') {
  const plant = createPlant({role, point});
  const pointId = plant.point.id;
  const {waitForSave} = await renderScreen(
    plant.server,
    PointLimitsScreen,
    {pointId},
    settings,
  );
  return {
    server: plant.server,
    pointId,
    async saveLimits() {
      await pressControl(i18n.t('common.save'));
      await waitForSave();
      return plant.server.getRecord(pointId);
    },
  };
}

describe.each(['en', 'es', 'de'])('in language %s', language => {
  it.each([
    [{velocityUnit: 'mm/s'}, VIBRATION, ['1.125', '7.1']],
    [{velocityUnit: 'in/s'}, VIBRATION, ['0.0443', '0.2795']],
    [{temperatureUnit: '°C'}, TEMPERATURE, ['-5.5', '75.3']],
    [{temperatureUnit: '°F'}, TEMPERATURE, ['22.1', '167.54']],
  ])(
    'reopens limits with %j and saves them unchanged',
    async (units, point, expectedTexts) => {
      const {saveLimits} = await openLimits(point, {language, ...units});
      const separator = language === 'en' ? '.' : ',';
      for (const text of expectedTexts) {
        await screen.findByDisplayValue(text.replace('.', separator));
      }

      expect(await saveLimits()).toMatchObject(point);
    },
  );
});

it.each(['7,5', '7.5'])('saves the text %s as 7.5', async text => {
  const {saveLimits} = await openLimits(VIBRATION);

  await typeText('Alarm', text);

  expect((await saveLimits()).alarm).toBe(7.5);
});

it('stores a limit typed in in/s as mm/s', async () => {
  const {saveLimits} = await openLimits(VIBRATION, {velocityUnit: 'in/s'});

  await typeText('Alarm', '0.5');

  expect((await saveLimits()).alarm).toBe(12.7);
});

it('fills both limits from an ISO preset', async () => {
  const {saveLimits} = await openLimits(VIBRATION);

  await pressControl(/^ISO 10816-3 preset,/);
  await pressControl(/^Over 300 kW, flexible/, 'radio');

  expect(await saveLimits()).toMatchObject({warn: 7.1, alarm: 11});
});

it("keeps another phone's change to a limit that the user did not edit", async () => {
  const {server, pointId, saveLimits} = await openLimits(VIBRATION);
  await typeText('Alarm', '9');

  server.updateRecord(pointId, {warn: 3});

  expect(await saveLimits()).toMatchObject({warn: 3, alarm: 9});
});

it('denies a technician', async () => {
  await openLimits(VIBRATION, {}, 'technician');

  expect(screen.getByText('Your role cannot open this')).toBeOnTheScreen();
});
