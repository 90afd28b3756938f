import {configureAssistant, saveBpfoReading} from './support/assistant';
import {createAccount, expect, test} from './support/fixtures';

test('a dismissed finding leaves Needs attention on a second phone', async ({
  plant,
  openPhone,
}) => {
  await configureAssistant(plant);
  const technician = await openPhone(
    await createAccount('technician', [plant.site.id]),
  );
  const analyst = await openPhone(
    await createAccount('analyst', [plant.site.id]),
  );
  await saveBpfoReading(analyst);
  await technician
    .getControl('Cooling pump, Bearing, stage 3, 3.00 mm/s, OK')
    .waitFor();

  await analyst.pressControl('Options for Bearing, stage 3');
  await analyst.pressControl('Dismiss finding');

  await expect(technician.getText('Nothing needs attention')).toBeVisible();
});

test('an analyst runs the assistant again after bearing data is added', async ({
  plant,
  openPhone,
}) => {
  await configureAssistant(plant, {bearing: null});
  const analyst = await openPhone(
    await createAccount('analyst', [plant.site.id]),
  );
  await saveBpfoReading(analyst);
  await analyst.getText('Partly assessed').waitFor();
  await analyst.pressControl('2 checks not assessed');
  await analyst.getText(/^No bearing frequencies are set/).waitFor();
  await configureAssistant(plant);
  await analyst.getControl('BPFO', 'checkbox').waitFor();

  await analyst.pressControl('Run again');

  await expect(analyst.getControl('Bearing, stage 3', 'heading')).toBeVisible();
});
