import {screen} from '@testing-library/react-native';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp} from '../renderApp';

it('shows alarm on the point, the asset and Home after saving 7.5 mm/s', async () => {
  const {controls} = await renderApp(createPlant().server);
  controls.setState({signal: {kind: 'sine', velocity: 7.5}});
  await openPoint();
  await pressControl('Measure');
  await pressControl('1 kHz', 'radio');
  await pressControl('Capture');

  await pressControl('Save');

  await pressControl('Back');
  expect(
    await screen.findByLabelText('Motor DE H, Today, 7.50 mm/s, Alarm'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Cooling pump, 1480 RPM, Alarm'),
  ).toBeOnTheScreen();
  await pressControl('Home', 'tab');
  expect(await screen.findByLabelText('In alarm, 1')).toBeOnTheScreen();
});
