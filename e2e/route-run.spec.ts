import range from 'lodash/range';
import {buildPoint, buildRoute} from '../dev/builders';
import {postRecord} from '../dev/stack/accounts';
import {expect, test} from './support/fixtures';

const POINT_COUNT = 20;

test.beforeEach(async ({plant: {api, asset, point}}) => {
  const points = [point];
  for (const sortIndex of range(1, POINT_COUNT)) {
    const name = `Point ${sortIndex + 1}`;
    points.push(
      await postRecord(api, 'point', buildPoint(asset, {name, sortIndex})),
    );
  }
  await postRecord(api, 'route', buildRoute(points));
});

test('scrolls a resumed run to its next point', async ({technician}) => {
  await technician.pressControl('Start, Pump house weekly');
  await technician.pressControl(/^Point 14,/);
  await technician.pressControl('Capture');
  await technician.pressControl('Save and next');
  await technician.getText('Cooling pump · point 15 of 20').waitFor();

  await technician.start();
  await technician.pressControl('Resume, Pump house weekly');

  await expect(technician.getControl(/^Point 15,.*Next$/)).toBeInViewport();
});

test('opens the action form for the asset of a measured point', async ({
  technician,
}) => {
  await technician.pressControl('Start, Pump house weekly');
  await technician.pressControl('Capture Motor DE H');
  await technician.pressControl('Capture');
  await technician.pressControl('Save and next');
  await technician.getText('Cooling pump · point 2 of 20').waitFor();
  await technician.pressControl('Close');

  await technician.pressControl(/^Motor DE H,/);
  await technician.pressControl('Raise action');

  await technician.getText('New action').waitFor();
  await expect(technician.getText('Cooling pump')).toBeVisible();
});

test('offers the route again after its run is discarded', async ({
  technician,
}) => {
  await technician.pressControl('Start, Pump house weekly');
  await technician.getText('0 done · 20 left').waitFor();

  await technician.pressControl('More options');
  await technician.pressControl('Discard run');
  await technician.pressControl('Discard');

  await expect(technician.getControl('Start, Pump house weekly')).toBeVisible();
});
