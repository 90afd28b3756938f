import {act, screen} from '@testing-library/react-native';
import {buildPoint} from '../../dev/builders';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp, typeText} from '../renderApp';

it('shows an offline temperature reading as local, then as synced after reconnecting', async () => {
  const {server, asset} = createPlant();
  server.insertRecord(
    'point',
    buildPoint(asset, {name: 'Housing', technique: 'temperature'}),
  );
  const {controls} = await renderApp(server);
  await openPoint('Cooling pump', 'Housing');
  act(() => controls.setState({isOnline: false}));
  await pressControl('Measure');
  await typeText('Temperature', '61.5');
  await pressControl('Save');
  expect(await screen.findByText(/· Saved on this phone$/)).toBeOnTheScreen();
  expect(server.listRecords('reading')).toEqual([]);

  act(() => controls.setState({isOnline: true}));

  expect(await screen.findByText(/· Synced$/)).toBeOnTheScreen();
  expect(server.listRecords('reading')).toMatchObject([{overall: 61.5}]);
});
