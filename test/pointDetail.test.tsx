import {screen} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';
import {
  buildAction,
  buildPointReading,
  buildRoute,
  buildRouteRun,
} from '../dev/builders';
import {createPlant} from './plant';
import {openPoint, pressControl, renderApp} from './renderApp';

const getTimeAgo = (ageDays: number) =>
  subDays(new Date(), ageDays).toISOString();

/** Inserts weekly readings, the last of them today. */
function insertReadings({server, point}, overridesList) {
  return overridesList.map((overrides, index) =>
    server.insertRecord(
      'reading',
      buildPointReading(point, {
        takenAt: getTimeAgo(7 * (overridesList.length - 1 - index)),
        ...overrides,
      }),
    ),
  );
}

async function showPoint({server}, options) {
  await renderApp(server, options);
  await openPoint();
}

it('summarises the marks of the trend, without excluded readings', async () => {
  const plant = createPlant();
  insertReadings(plant, [
    {offRoute: false, fmax: 1000},
    {offRoute: false, fmax: 2000, qualityFlags: ['clipped']},
    {fmax: 2000, overall: 3},
    {fmax: 2000, overall: 9, exclusionReason: 'wrong_point'},
  ]);
  plant.server.insertRecord(
    'action',
    buildAction(plant.asset, {status: 'closed', closedAt: getTimeAgo(10)}),
  );

  await showPoint(plant);

  expect(
    await screen.findByLabelText(
      'Trend of 3 readings. Latest 3.00 mm/s. 1 off route. 1 flagged. 1 change of Fmax. 1 closed action.',
    ),
  ).toBeOnTheScreen();
});

it('opens an earlier reading from the history row that names its route', async () => {
  const plant = createPlant();
  const route = plant.server.insertRecord('route', buildRoute([plant.point]));
  const run = plant.server.insertRecord(
    'routeRun',
    buildRouteRun(route, {finishedAt: getTimeAgo(7)}),
  );
  insertReadings(plant, [{overall: 1.25, routeRunId: run.id}, {overall: 3}]);
  await showPoint(plant);

  await pressControl(/Pump house weekly, 1.25 mm\/s/);

  expect(await screen.findByText('1.25')).toBeOnTheScreen();
});

it('forecasts the alarm for a steady rise', async () => {
  const plant = createPlant();
  insertReadings(
    plant,
    [3, 3.5, 4, 4.5, 5].map(overall => ({overall})),
  );

  await showPoint(plant);

  expect(
    await screen.findByText(/^Alarm limit likely between/),
  ).toBeOnTheScreen();
});

it('trends ΔT in °F without the offset of the scale', async () => {
  const plant = createPlant({point: {technique: 'temperature', unit: '°C'}});
  insertReadings(plant, [{overall: 50, fields: {referenceTemperature: 40}}]);
  await showPoint(plant, {settings: {temperatureUnit: '°F'}});

  await pressControl(/^Trended value/);
  await pressControl(/^ΔT/, 'radio');

  expect(await screen.findByLabelText(/Latest 18.0 °F/)).toBeOnTheScreen();
});

it.each([
  ['technician', []],
  ['analyst', ['Set limits', 'Set as baseline']],
  ['admin', ['Set limits', 'Edit point', 'Set as baseline']],
])(
  'offers the %s the restricted menu items %j',
  async (role, expectedItems) => {
    const plant = createPlant({role});
    insertReadings(plant, [{spectrumKey: 'spectrum-key'}]);
    await showPoint(plant);
    await screen.findByText('History');

    await pressControl('More options');

    expect(
      ['Set limits', 'Edit point', 'Set as baseline'].filter(label =>
        screen.queryByText(label),
      ),
    ).toEqual(expectedItems);
  },
);
