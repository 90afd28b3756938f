import {configureAssistant, saveBpfoReading} from './support/assistant';
import {expect, test} from './support/fixtures';

test.beforeEach(({plant}) =>
  configureAssistant(plant, {diagnosticsEnabled: false}),
);

test('produces no findings for a peak at BPFO when diagnostics are off', async ({
  technician,
}) => {
  await saveBpfoReading(technician);

  await expect(
    technician.getText(/Bearing, stage|No fault found|Not assessed/),
  ).toHaveCount(0);
});
