import {screen, waitFor} from '@testing-library/react-native';
import {pressControl, renderApp} from '../../../test/renderApp';
import {createRoutePlant} from '../../../test/routePlant';

async function openRoute(role) {
  const plant = createRoutePlant({role});
  await renderApp(plant.server);
  await pressControl('Routes', 'tab');
  await pressControl(/^Pump house weekly,/);
  await screen.findByText('Start run');
  return plant;
}

async function openRouteForm() {
  const plant = await openRoute('admin');
  await pressControl('More options');
  await pressControl('Edit route');
  return plant;
}

it('saves a changed walking order', async () => {
  const {server, route} = await openRouteForm();
  const [first, second, third] = route.pointIds;

  await pressControl(/^Walking order,/);
  await pressControl('Move Point 3 up');
  await pressControl('Done');
  await pressControl('Save');

  await waitFor(() =>
    expect(server.getRecord(route.id).pointIds).toEqual([first, third, second]),
  );
});

it('refuses a route without points', async () => {
  await openRouteForm();

  await pressControl(/^Choose points,/);
  await pressControl('Clear');
  await pressControl('Done');
  await pressControl('Save');

  expect(
    await screen.findByText('Choose at least one point.'),
  ).toBeOnTheScreen();
});

it('hides the route menu from a technician', async () => {
  await openRoute('technician');

  expect(screen.queryByRole('button', {name: 'More options'})).toBeNull();
});
