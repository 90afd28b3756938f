import {readFile} from 'node:fs/promises';
import {buildPointReading} from '../dev/builders';
import {postRecord} from '../dev/stack/accounts';
import {configureAssistant, saveBpfoReading} from './support/assistant';
import {expect, test} from './support/fixtures';
import {dragFingers} from './support/touch';
import {postVibrationHistory} from './support/vibrationHistory';

const SPECTRUM_NAME = /^Spectrum from/;

async function openMeasuredPoint({plant, openPhone}) {
  await postVibrationHistory(plant.api, plant.point, [
    {ageDays: 14, severity: 0},
    {ageDays: 0, severity: 1},
  ]);
  const phone = await openPhone(plant.adminEmail);
  await phone.openPoint();
  await phone.getControl(SPECTRUM_NAME, 'img').hover();
  return phone;
}

test('the spectrum takes a sideways drag and a pinch, and leaves a vertical drag to the screen', async ({
  plant,
  openPhone,
}) => {
  const phone = await openMeasuredPoint({plant, openPhone});
  const chart = phone.getControl(SPECTRUM_NAME, 'img');

  await dragFingers(chart, [{start: [60, 0], end: [-78, 0]}]);
  await expect(phone.getText(/^88\.\d Hz · /)).toBeVisible();

  await dragFingers(chart, [
    {start: [-20, 0], end: [-100, 0]},
    {start: [20, 0], end: [100, 0]},
  ]);
  await expect(chart).not.toHaveAccessibleName(/from 0\.0 Hz/);

  const {y} = await chart.boundingBox();
  await dragFingers(chart, [{start: [0, 60], end: [0, -90]}]);
  await expect
    .poll(async () => (await chart.boundingBox()).y)
    .toBeLessThan(y - 50);
});

test('a reading opened from the trend becomes the baseline of the latest spectrum', async ({
  plant,
  openPhone,
}) => {
  const phone = await openMeasuredPoint({plant, openPhone});

  await phone
    .getControl(/^Trend of 2 readings/, 'img')
    .click({position: {x: 30, y: 100}});
  await phone.getText(/^Reading of/).waitFor();
  await phone.pressControl('More options');
  await phone.pressControl(/^Set as baseline/);
  await phone.pressControl('Back');

  await expect(phone.getText(/^Baseline, /)).toBeVisible();
});

test('Show on spectrum scrolls to the spectrum, with the cursor on the evidence', async ({
  plant,
  openPhone,
}) => {
  await configureAssistant(plant, {diagnosticsEnabled: true});
  const phone = await openPhone(plant.adminEmail);
  await saveBpfoReading(phone);
  await phone.pressControl('Envelope', 'radio');

  await phone.pressControl('Show on spectrum');

  await expect(phone.getControl(SPECTRUM_NAME, 'img')).toBeInViewport({
    ratio: 1,
  });
  await expect(phone.getText(/^88\.\d Hz · .* mm\/s$/)).toBeVisible();
});

test('two fingers pan a zoomed spectrum', async ({plant, openPhone}) => {
  const phone = await openMeasuredPoint({plant, openPhone});
  const chart = phone.getControl(SPECTRUM_NAME, 'img');
  await expect(chart).toHaveAccessibleName(/from 0\.0 Hz/);

  await dragFingers(chart, [
    {start: [40, 0], end: [-80, 0]},
    {start: [100, 0], end: [-20, 0]},
  ]);

  await expect(chart).not.toHaveAccessibleName(/from 0\.0 Hz/);
});

test('the waveform zooms in with its button', async ({plant, openPhone}) => {
  const phone = await openMeasuredPoint({plant, openPhone});
  const chart = phone.getControl(/^Waveform of/, 'img');
  const previousText = await chart.textContent();

  await phone.pressControl(/^Zoom in/);

  await expect(chart).not.toHaveText(previousText);
});

test('older readings load on demand', async ({plant, openPhone}) => {
  for (let index = 0; index < 30; index++) {
    await postRecord(plant.api, 'reading', buildPointReading(plant.point));
  }
  const phone = await openPhone(plant.adminEmail);
  await phone.openPoint();
  await phone.getText('24 readings').waitFor();
  await phone.page.mouse.move(8, 400);
  await phone.page.mouse.wheel(0, 4000);

  await phone.pressControl('Load older readings');

  await expect(phone.getText('30 readings')).toBeAttached();
});

for (const kind of ['waveform', 'spectrum']) {
  test(`the ${kind} is shared as CSV`, async ({plant, openPhone}) => {
    const phone = await openMeasuredPoint({plant, openPhone});
    await phone.pressControl('More options');
    const download = phone.page.waitForEvent('download');

    await phone.pressControl(new RegExp(`^Share ${kind} as CSV`));

    const text = await readFile(await (await download).path(), 'utf8');
    expect(text.trim().split('\n')).toHaveLength(
      kind === 'waveform' ? 4097 : 1602,
    );
  });
}
