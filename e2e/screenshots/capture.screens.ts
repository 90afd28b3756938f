import {test} from '../support/fixtures';
import {saveScreenshots} from './saveScreenshots';

test('capture', async ({technician: phone}) => {
  await phone.openPoint();
  await phone.setControls({isBluetoothAllowed: false});
  await phone.pressControl('Measure');
  await saveScreenshots(phone, 'capture-permission-denied');
  await phone.pressControl('Close');

  await phone.setControls({isBluetoothAllowed: true, isBluetoothOn: false});
  await phone.pressControl('Measure');
  await saveScreenshots(phone, 'capture-bluetooth-off');

  await phone.setControls({isBluetoothOn: true, isSensorStalled: true});
  await saveScreenshots(phone, 'capture-setup');
  await phone.pressControl('Capture');
  await saveScreenshots(phone, 'capture-progress');
  await phone.getText('Sensor disconnected, retry').waitFor();
  await saveScreenshots(phone, 'capture-dropped-link');

  await phone.setControls({
    isSensorStalled: false,
    signal: {kind: 'machine', condition: 'stopped', severity: 0, rpm: 1480},
  });
  await phone.pressControl('Retry');
  await phone.getText('The machine looks stopped').waitFor();
  await saveScreenshots(phone, 'capture-flagged');

  await phone.setControls({
    signal: {
      kind: 'machine',
      condition: 'outerRace',
      severity: 1.05,
      rpm: 1480,
    },
  });
  await phone.pressControl('Retake');
  await phone.pressControl('Capture');
  await phone.getControl('Save').waitFor();
  await saveScreenshots(phone, 'capture-result');
  await phone.pressControl('Close');
  await saveScreenshots(phone, 'capture-discard');
});
