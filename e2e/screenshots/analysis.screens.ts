import {subDays} from 'date-fns/subDays';
import {buildAction, buildPoint, buildPointReading} from '../../dev/builders';
import {postRecord} from '../../dev/stack/accounts';
import {test} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {postVibrationHistory} from '../support/vibrationHistory';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

async function scrollToText(phone: Phone, text: string | RegExp) {
  await phone
    .getText(text)
    .evaluate(element => element.scrollIntoView({block: 'start'}));
}

test('Point detail of a developing bearing fault', async ({openPhone}) => {
  const phone = await openPhone('analyst@example.com');
  await phone.pressControl('Tree', 'tab');
  await phone.pressControl(/^Pump house,/);
  await phone.openPoint('Cooling pump 2');
  await phone.getText('Waveform').waitFor();
  await saveScreenshots(phone, 'analysis-point');
  await phone.pressControl('Largest peaks');
  await scrollToText(phone, 'Largest peaks');
  await saveScreenshots(phone, 'analysis-peaks');
  await phone.pressControl('Largest peaks');
  await scrollToText(phone, 'Waveform');
  await saveScreenshots(phone, 'analysis-waveform');
  await scrollToText(phone, 'Trend');
  await saveScreenshots(phone, 'analysis-trend');
  await scrollToText(phone, 'Waterfall');
  await saveScreenshots(phone, 'analysis-waterfall');
  await scrollToText(phone, 'Measured values');
  await saveScreenshots(phone, 'analysis-history');

  await phone.pressControl('Show on spectrum');
  await saveScreenshots(phone, 'analysis-finding-evidence');
  await phone.pressControl('Cursor and axes');
  await phone.pressControl('Harmonics', 'radio');
  await saveScreenshots(phone, 'analysis-options');
  await phone.pressControl('Close');
  await phone.pressControl('Full screen');
  await phone.pressControl('Logarithmic', 'radio');
  await phone.pressControl('Orders', 'radio');
  await phone.pressControl('BPFI', 'checkbox');
  await saveScreenshots(phone, 'analysis-full-screen');
  await phone.page.setViewportSize({width: 844, height: 390});
  await phone.getControl('Zoom in').hover();
  await phone.page.screenshot({
    path: `${process.env.SCREENSHOT_DIRECTORY}/analysis-full-screen.landscape.png`,
  });
  await phone.pressControl('Linear', 'radio');
  await phone.pressControl('Envelope', 'radio');
  await phone.pressControl('Sidebands', 'radio');
  await phone.pressControl('Close');
  await scrollScreen(phone, -4000);
  await saveScreenshots(phone, 'analysis-sidebands');
});

test('marked trend, baseline, Reading detail and offline', async ({
  plant,
  openPhone,
}) => {
  const {api, asset, point} = plant;
  const readings = await postVibrationHistory(api, point, [
    {ageDays: 150, severity: 0.5, fmax: 1000},
    {ageDays: 130, severity: 0.9, fmax: 1000},
    {ageDays: 100, severity: 0},
    {ageDays: 90, severity: 0.1, overrides: {exclusionReason: 'wrong_point'}},
    {ageDays: 80, severity: 0.2, overrides: {qualityFlags: ['clipped']}},
    ...[0.3, 0.42, 0.5, 0.62, 0.7, 0.78].map((severity, index) => ({
      ageDays: 60 - 12 * index,
      severity,
      overrides: {offRoute: index === 3},
    })),
  ]);
  const closedAt = subDays(new Date(), 110).toISOString();
  await postRecord(
    api,
    'action',
    buildAction(asset, {status: 'closed', createdAt: closedAt, closedAt}),
  );
  const phone = await openPhone(plant.adminEmail);
  await phone.openPoint();
  await scrollToText(phone, 'Trend');
  await saveScreenshots(phone, 'analysis-forecast');
  await phone.pressControl(/^Trended value/);
  await saveScreenshots(phone, 'analysis-metrics');
  await phone.pressControl('Close');
  await scrollToText(phone, 'History');
  await phone.pressControl(
    new RegExp(`${readings[2].overall.toFixed(2)} mm/s`),
  );
  await phone.pressControl('More options');
  await phone.pressControl(/^Set as baseline/);
  await phone.pressControl('Back');
  await scrollScreen(phone, -6000);
  await saveScreenshots(phone, 'analysis-baseline');
  await phone.pressControl('More options');
  await saveScreenshots(phone, 'analysis-menu');
  await phone.pressControl('Close');

  await phone.setControls({isOnline: false});
  await scrollToText(phone, 'History');
  await scrollScreen(phone, 2000);
  await phone.pressControl('Load older readings');
  await saveScreenshots(phone, 'analysis-history-offline');
  await phone.pressControl(/Excluded/);
  await saveScreenshots(phone, 'analysis-reading-excluded-offline');
});

test('manual techniques and an empty point', async ({plant, openPhone}) => {
  const {api, asset} = plant;
  const name = 'Sump oil at the drain valve below the gearbox output shaft';
  const oil = await postRecord(
    api,
    'point',
    buildPoint(asset, {name, technique: 'oil', warn: 500, alarm: 1000}),
  );
  const pressure = await postRecord(
    api,
    'point',
    buildPoint(asset, {
      name: 'Pressure',
      technique: 'process',
      unit: 'bar',
      lowAlarm: 3,
      lowWarn: 3.2,
      warn: 8.8,
      alarm: 9,
    }),
  );
  for (const [index, waterPpm] of [140, 180, 310, 420, 640].entries()) {
    const takenAt = subDays(new Date(), 120 - 28 * index).toISOString();
    const fields = {
      waterPpm,
      viscosityCst: 220 - 3 * index,
      isoCode: '18/16/13',
    };
    await postRecord(
      api,
      'reading',
      buildPointReading(oil, {takenAt, overall: waterPpm, fields}),
    );
    await postRecord(
      api,
      'reading',
      buildPointReading(pressure, {
        takenAt,
        overall: 7 - index,
        offRoute: false,
      }),
    );
  }
  const phone = await openPhone(plant.adminEmail);
  await phone.openPoint();
  await saveScreenshots(phone, 'analysis-empty');
  await phone.pressControl('Back');
  await phone.pressControl(/^Sump oil/);
  await saveScreenshots(phone, 'analysis-oil');
  await phone.pressControl('Back');
  await phone.pressControl(/^Pressure,/);
  await saveScreenshots(phone, 'analysis-process');
});
