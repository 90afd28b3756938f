import {screen, waitFor} from '@testing-library/react-native';
import range from 'lodash/range';
import {createPhone} from '../../../test/phone';
import {pressControl, renderPhone, typeText} from '../../../test/renderApp';
import {createRoutePlant} from '../../../test/routePlant';

const TEN_POINT_TIMEOUT_MS = 300_000;
const SENSOR = {deviceId: 'simulated-2041', name: 'TR-2041'};

async function startRun({pointCount = 3, savesGoodCaptures = true} = {}) {
  const {server} = createRoutePlant({
    pointCount,
    site: {diagnosticsEnabled: true},
  });
  const phone = await createPhone(server, {
    settings: {lastVibrationSensor: SENSOR, savesGoodCaptures},
  });
  jest.spyOn(phone.services.sensorLink, 'connect');
  renderPhone(phone);
  await pressControl('Start, Pump house weekly');
  await screen.findByText('Connected · battery 82 %');
  return phone;
}

it(
  'saves 10 vibration points in 10 taps over one connection',
  async () => {
    const {server, services} = await startRun({pointCount: 10});

    await pressControl('Capture Point 1');
    for (const position of range(2, 11)) {
      await screen.findByText(`Cooling pump · point ${position} of 10`);
      await pressControl('Capture');
    }

    await waitFor(() => expect(server.listRecords('reading')).toHaveLength(10));
    expect(await screen.findByText('10 done')).toBeOnTheScreen();
    expect(services.sensorLink.connect).toHaveBeenCalledTimes(1);
  },
  TEN_POINT_TIMEOUT_MS,
);

it('stops for a review of a good capture when automatic saving is off', async () => {
  await startRun({savesGoodCaptures: false});

  await pressControl('Capture Point 1');

  expect(await screen.findByText('Save and next')).toBeOnTheScreen();
});

it('stops for a review of an alarm when automatic saving is on', async () => {
  const {controls} = await startRun();
  controls.setState({signal: {kind: 'sine', velocity: 7.5}});

  await pressControl('Capture Point 1');

  expect(await screen.findByText('Save and next')).toBeOnTheScreen();
});

it('carries the typed speed to the next point of the asset', async () => {
  await startRun();
  await pressControl(/^Point 1,/);
  await typeText("Today's speed", '1475');

  await pressControl('Capture');

  await screen.findByText('Cooling pump · point 2 of 3');
  expect(await screen.findByLabelText("Today's speed")).toHaveDisplayValue(
    '1475',
  );
});

it('skips the whole asset with one reason', async () => {
  await startRun();
  await pressControl(/^Point 2,/);
  await screen.findByText('Cooling pump · point 2 of 3');

  await pressControl('Skip');
  await pressControl('Whole asset (3)', 'radio');
  await pressControl('Not running');

  expect(await screen.findAllByText('Skipped · Not running')).toHaveLength(3);
});
