import {expect, test} from './support/fixtures';

test('shows the peak of a 24.67 Hz sine at 24.7 Hz, on the 1× marker', async ({
  technician,
}) => {
  await technician.setControls({signal: {kind: 'sine', velocity: 2}});
  await technician.openPoint();
  await technician.pressControl('Measure');
  await technician.pressControl('1 kHz', 'radio');
  await technician.pressControl('800', 'radio');

  await technician.pressControl('Capture');

  await expect(technician.getText('24.7 Hz · 2.00 mm/s')).toBeVisible();
  await expect(technician.getText('1.00× · matches 1×')).toBeVisible();
});
