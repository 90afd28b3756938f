import {screen} from '@testing-library/react-native';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp} from '../renderApp';

it('shows the peak of a 24.67 Hz sine at 24.7 Hz, on the 1× marker', async () => {
  const {controls} = await renderApp(createPlant().server);
  controls.setState({signal: {kind: 'sine', velocity: 2}});
  await openPoint();
  await pressControl('Measure');
  await pressControl('1 kHz', 'radio');
  await pressControl('800', 'radio');

  await pressControl('Capture');

  expect(await screen.findByText('24.7 Hz · 2.00 mm/s')).toBeOnTheScreen();
  expect(screen.getByText('1.00× · matches 1×')).toBeOnTheScreen();
});
