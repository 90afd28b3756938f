import {configureAssistant, saveBpfoReading} from './support/assistant';
import {expect, test} from './support/fixtures';

test.beforeEach(({plant}) =>
  configureAssistant(plant, {diagnosticsEnabled: true}),
);

test('shows a stage 3 bearing finding on a saved reading with a peak at BPFO', async ({
  technician,
}) => {
  await saveBpfoReading(technician);

  await expect(
    technician.getControl('Bearing, stage 3', 'heading'),
  ).toBeVisible();
});
