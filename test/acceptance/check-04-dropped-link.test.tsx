import {screen} from '@testing-library/react-native';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp} from '../renderApp';

it('asks for a retry and saves nothing when the sensor stops mid-transfer', async () => {
  const {controls} = await renderApp(createPlant().server);
  controls.setState({isSensorStalled: true});
  await openPoint();
  await pressControl('Measure');

  await pressControl('Capture');

  expect(
    await screen.findByText('Sensor disconnected, retry'),
  ).toBeOnTheScreen();
  await pressControl('Close');
  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});
