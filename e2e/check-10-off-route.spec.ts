import {expect, test} from './support/fixtures';

test('flags a capture on an ad-hoc point as off route and shows it in the trend', async ({
  technician,
  plant,
}) => {
  await technician.pressControl('More options');
  await technician.pressControl('Off-route collection');
  await technician.pressControl(/^Cooling pump,/);
  await technician.pressControl('New ad-hoc point');
  await technician.typeText('Name', 'Casing');
  await technician.pressControl('Create and measure');
  await technician.pressControl('Capture');

  await technician.pressControl('Save');

  await expect
    .poll(async () => (await plant.api.getTree(plant.site.id)).records.reading)
    .toMatchObject([{offRoute: true}]);
  await technician.pressControl('Back');
  await technician.openPoint('Cooling pump', 'Casing');
  await expect(
    technician.getControl(/^Trend.*1 reading.*off.route/i, 'img'),
  ).toBeVisible();
});
