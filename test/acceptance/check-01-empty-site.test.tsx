import {screen} from '@testing-library/react-native';
import {buildSite} from '../../dev/builders';
import {FakeServer} from '../fakeApi';
import {pressControl, renderApp, typeText} from '../renderApp';

function createEmptySite(role) {
  const server = new FakeServer(role);
  server.insertRecord('site', buildSite());
  return server;
}

it('shows the first asset of an empty site in the Tree', async () => {
  await renderApp(createEmptySite('admin'));
  await pressControl('Add your first asset');
  await typeText('Name', 'Cooling pump');
  await typeText('Running speed', '1480');

  await pressControl('Save');

  await screen.findByText('No points yet');
  await pressControl('Back');
  await pressControl('Tree', 'tab');
  expect(
    await screen.findByLabelText('Cooling pump, 1480 RPM, No data'),
  ).toBeOnTheScreen();
});

it('tells a technician on an empty site to ask the admin', async () => {
  await renderApp(createEmptySite('technician'));

  expect(
    await screen.findByText('Ask your admin to set up assets'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Add your first asset')).toBeNull();
});
