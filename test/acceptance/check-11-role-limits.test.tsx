import {screen, waitFor} from '@testing-library/react-native';
import {createPlant} from '../plant';
import {pressControl, renderApp} from '../renderApp';

async function openSettings(server) {
  await renderApp(server);
  await screen.findByLabelText('In alarm, 0');
  await pressControl('More options');
  await pressControl('Settings');
  await screen.findByText('Early access');
}

it('hides Alarms and the diagnostics toggle from a technician', async () => {
  await openSettings(createPlant({role: 'technician'}).server);

  expect(screen.queryByText('Alarms')).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('shows Alarms to an analyst', async () => {
  await openSettings(createPlant({role: 'analyst'}).server);

  expect(await screen.findByText('Alarms')).toBeOnTheScreen();
});

it('lets an analyst turn diagnostics on for the site', async () => {
  const {server, site} = createPlant({role: 'analyst'});
  await openSettings(server);

  await pressControl('Diagnostic assistant, Northgate Mill', 'switch');

  await waitFor(() =>
    expect(server.getRecord(site.id).diagnosticsEnabled).toBe(true),
  );
});
