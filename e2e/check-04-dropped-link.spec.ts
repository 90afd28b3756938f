import {expect, test} from './support/fixtures';

test('asks for a retry and saves nothing when the sensor stops mid-transfer', async ({
  technician,
}) => {
  await technician.setControls({isSensorStalled: true});
  await technician.openPoint();
  await technician.pressControl('Measure');

  await technician.pressControl('Capture');

  await expect(technician.getText('Sensor disconnected, retry')).toBeVisible();
  await technician.pressControl('Close');
  await expect(technician.getText('No readings yet')).toBeVisible();
});
