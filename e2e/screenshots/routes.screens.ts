import {randomUUID} from 'node:crypto';
import {
  buildAsset,
  buildPoint,
  buildPointReading,
  buildRoute,
  buildRouteRun,
} from '../../dev/builders';
import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import {postRecord} from '../../dev/stack/accounts';
import {test} from '../support/fixtures';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

const LONG_NAME = 'Secondary cooling water circulation pump, north basin';
const WEEK_AGO = new Date(Date.now() - 7 * 24 * 60 * 60 * 1000).toISOString();

function patchRecord(api, entity, record, body) {
  return api.sendMutation({
    mutationId: randomUUID(),
    entity,
    recordId: record.id,
    operation: 'update',
    path: `/${entity}s/${record.id}`,
    body,
  });
}

/** Adds points on two assets, with a reading each, and returns them in walking order. */
async function createPoints({api, site, asset, point}) {
  const longAsset = await postRecord(
    api,
    'node',
    buildAsset(site, {name: LONG_NAME}),
  );
  const points = [point];
  for (const body of [
    buildPoint(asset, {
      name: 'Motor NDE H',
      sortIndex: 1,
      locationNote: 'On the fan cover, at the yellow stud',
    }),
    buildPoint(asset, {
      name: 'Motor DE',
      sortIndex: 2,
      technique: 'temperature',
      warn: 75,
      alarm: 90,
    }),
    buildPoint(longAsset, {name: 'Pump drive-end bearing housing, horizontal'}),
    buildPoint(longAsset, {name: 'Pump NDE A', sortIndex: 1}),
  ]) {
    points.push(await postRecord(api, 'point', body));
  }
  for (const measuredPoint of points) {
    const overall = measuredPoint.technique === 'vibration' ? 3.1 : 54;
    await postRecord(
      api,
      'reading',
      buildPointReading(measuredPoint, {overall, takenAt: WEEK_AGO}),
    );
  }
  return points;
}

test('routes of the demo plant', async ({openPhone}) => {
  const phone = await openPhone('admin@example.com');
  await phone.pressControl('Routes', 'tab');
  await phone.getText('Due').waitFor();
  await saveScreenshots(phone, 'routes-list');
  await phone.pressControl(/^Pump house weekly,/);
  await saveScreenshots(phone, 'route-points');
  await phone.pressControl('Past runs', 'radio');
  await saveScreenshots(phone, 'route-past-runs');
  await phone.pressControl(/ done$/);
  await saveScreenshots(phone, 'run-summary-past');
});

test('route editor', async ({plant, openPhone}) => {
  await createPoints(plant);
  const phone = await openPhone(plant.adminEmail);
  await phone.pressControl('Routes', 'tab');
  await saveScreenshots(phone, 'routes-empty');
  await phone.pressControl('New route');
  await phone.pressControl('Save');
  await saveScreenshots(phone, 'route-form-errors');
  await phone.typeText('Name', 'Pump house weekly');
  await phone.pressControl(/^Choose points,/);
  await phone.pressControl('Choose all');
  await saveScreenshots(phone, 'route-form-points');
  await phone.pressControl('Choose all');
  await phone.typeText('Search name or tag code', 'turbine');
  await saveScreenshots(phone, 'route-form-no-match');
  await phone.pressControl('Done');
  await saveScreenshots(phone, 'route-form');
  await phone.pressControl(/^Walking order,/);
  await phone.pressControl(/^Cooling pump,/);
  await saveScreenshots(phone, 'route-form-order');
});

test('route run', async ({plant, openPhone}) => {
  const points = await createPoints(plant);
  await patchRecord(plant.api, 'site', plant.site, {diagnosticsEnabled: true});
  await patchRecord(plant.api, 'node', plant.asset, {bearing: DEFAULT_BEARING});
  const route = await postRecord(plant.api, 'route', buildRoute(points));
  await postRecord(
    plant.api,
    'routeRun',
    buildRouteRun(route, {startedAt: WEEK_AGO, finishedAt: WEEK_AGO}),
  );
  const phone = await openPhone(plant.adminEmail);
  await phone.getControl(/^Start,/).waitFor();
  await phone.setControls({isOnline: false});
  await saveScreenshots(phone, 'home-route-due');
  await phone.pressControl(/^Start,/);
  await saveScreenshots(phone, 'run-no-sensor');
  await phone.pressControl(/^No sensor chosen,/);
  await saveScreenshots(phone, 'run-sensor-sheet');
  await phone.pressControl(/^TR-2041,/, 'radio');
  await phone.getText(/^Connected/).waitFor();

  await phone.setControls({
    signal: {
      kind: 'machine',
      condition: 'outerRace',
      severity: 1.05,
      rpm: 1480,
    },
  });
  await phone.pressControl('Capture Motor DE H');
  await phone.getControl('Save and next').waitFor();
  await saveScreenshots(phone, 'run-review');
  await phone.pressControl('Save and next');
  await phone.getText(/point 2 of 5$/).waitFor();
  await saveScreenshots(phone, 'run-capture');
  await phone.pressControl('Skip');
  await saveScreenshots(phone, 'run-skip');
  await phone.pressControl('No access');
  await phone.getText(/point 3 of 5$/).waitFor();
  await saveScreenshots(phone, 'run-manual-entry');
  await phone.pressControl('Close');
  await saveScreenshots(phone, 'run');
  await phone.pressControl(/^Motor DE H,/);
  await saveScreenshots(phone, 'run-measured-point');
  await phone.pressControl('Close');
  await phone.setControls({isBluetoothOn: false});
  await scrollScreen(phone, -1000);
  await saveScreenshots(phone, 'run-bluetooth-off');

  await phone.pressControl('Back');
  await saveScreenshots(phone, 'home-route-in-progress');
  await phone.pressControl(/^Resume,/);
  await phone.pressControl('More options');
  await phone.pressControl('Finish early');
  await phone.pressControl('Out of time');
  await phone.getText('Run finished').waitFor();
  await saveScreenshots(phone, 'run-summary');
});
