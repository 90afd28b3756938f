import {configureAssistant, saveBpfoReading} from './support/assistant';
import {expect, test} from './support/fixtures';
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

/** Moves each finger from its `start` to its `end`, both relative to the centre of `chart`. */
async function dragFingers(chart, fingers) {
  const page = chart.page();
  const {x, y, width, height} = await chart.boundingBox();
  const client = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const share = step / stepCount;
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({start, end}, id) => ({
        id,
        x: x + width / 2 + start[0] + share * (end[0] - start[0]),
        y: y + height / 2 + start[1] + share * (end[1] - start[1]),
      })),
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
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
