import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createPhone} from '../../../test/phone';
import {createPlant} from '../../../test/plant';
import {openPoint, pressControl, renderPhone} from '../../../test/renderApp';
import {LIGHT_COLORS} from '../../theme';

async function openCapture(deviceState) {
  const phone = await createPhone(createPlant().server);
  phone.controls.setState(deviceState);
  jest.spyOn(phone.services.permissions, 'openSettings');
  renderPhone(phone);
  await openPoint();
  await pressControl('Measure');
  return phone;
}

function changeAppState(appState) {
  return act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') {
        listener(appState);
      }
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

it('links to the system settings when the permission is denied', async () => {
  const {services} = await openCapture({isBluetoothAllowed: false});
  await screen.findByText('Allow Bluetooth access');

  await pressControl('Open settings');

  await act(async () => {});
  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('lists sensors after the permission is granted in the system settings', async () => {
  const {controls} = await openCapture({isBluetoothAllowed: false});
  await screen.findByText('Allow Bluetooth access');

  controls.setState({isBluetoothAllowed: true});
  await changeAppState('active');

  expect(await screen.findByText('TR-2041')).toBeOnTheScreen();
});

it('lists sensors after Bluetooth is switched on', async () => {
  const {controls} = await openCapture({isBluetoothOn: false});
  await screen.findByText('Bluetooth is off');

  act(() => controls.setState({isBluetoothOn: true}));

  expect(await screen.findByText('TR-2041')).toBeOnTheScreen();
});

it('makes Retake the primary button for a flagged capture', async () => {
  await openCapture({
    signal: {kind: 'machine', condition: 'stopped', severity: 0, rpm: 1480},
  });

  await pressControl('Capture');

  await screen.findByText('The machine looks stopped');
  const primaryStyle = {backgroundColor: LIGHT_COLORS.brand};
  expect(screen.getByRole('button', {name: 'Retake'})).toHaveStyle(
    primaryStyle,
  );
  expect(screen.getByRole('button', {name: 'Save anyway'})).not.toHaveStyle(
    primaryStyle,
  );
});

it('interrupts a capture when the app goes to the background', async () => {
  await openCapture({isSensorStalled: true, chunkIntervalMs: 1000});
  await pressControl('Capture');
  await screen.findByText('Measuring…');

  await changeAppState('background');

  expect(await screen.findByText('Capture interrupted')).toBeOnTheScreen();
});
