import {screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildRouteRun} from '../../../dev/builders';
import {pressControl, renderApp} from '../../../test/renderApp';
import {createRoutePlant} from '../../../test/routePlant';

async function openRoute(server) {
  await renderApp(server);
  await pressControl('Routes', 'tab');
  await pressControl(/^Pump house weekly,/);
}

it('deletes a route after a confirmation', async () => {
  const {server, route} = createRoutePlant({role: 'admin'});
  await openRoute(server);
  await screen.findByText('Start run');
  await pressControl('More options');
  await pressControl('Delete route');

  await pressControl('Delete');

  await waitFor(() =>
    expect(server.getRecord(route.id).deletedAt).not.toBeNull(),
  );
});

it('says that a point of the resumed run was deleted', async () => {
  const {server, route, point} = createRoutePlant();
  server.insertRecord('routeRun', buildRouteRun(route));
  server.updateRecord(point.id, {deletedAt: new Date().toISOString()});
  await openRoute(server);

  await pressControl('Resume run');

  expect(
    await screen.findByText('1 point of this run was deleted'),
  ).toBeOnTheScreen();
});

it("shows another user's unfinished run as a summary", async () => {
  const {server, route} = createRoutePlant();
  const run = server.insertRecord('routeRun', buildRouteRun(route));
  server.updateRecord(run.id, {userId: createUuid()});
  await openRoute(server);
  await pressControl('Past runs', 'radio');

  await pressControl(/, In progress$/i);

  expect(await screen.findByText('Still to measure')).toBeOnTheScreen();
});
