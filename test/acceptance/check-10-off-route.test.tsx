import {screen, waitFor} from '@testing-library/react-native';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp, typeText} from '../renderApp';

it('flags a capture on an ad-hoc point as off route and shows it in the trend', async () => {
  const {server} = await renderApp(createPlant().server);
  await pressControl('More options');
  await pressControl('Off-route collection');
  await pressControl(/^Cooling pump,/);
  await pressControl('New ad-hoc point');
  await typeText('Name', 'Casing');
  await pressControl('Create and measure');
  await pressControl('Capture');

  await pressControl('Save');

  await waitFor(() =>
    expect(server.listRecords('reading')).toMatchObject([{offRoute: true}]),
  );
  await pressControl('Back');
  await openPoint('Cooling pump', 'Casing');
  expect(
    await screen.findByLabelText(/^Trend.*1 reading.*off.route/i),
  ).toBeOnTheScreen();
});
