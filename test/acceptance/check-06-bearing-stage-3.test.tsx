import {screen} from '@testing-library/react-native';
import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import {createTone} from '../diagnostics';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp} from '../renderApp';

it('shows a stage 3 bearing finding on a saved reading with a peak at BPFO', async () => {
  const {server} = createPlant({
    site: {diagnosticsEnabled: true},
    asset: {bearing: DEFAULT_BEARING},
  });
  const {controls} = await renderApp(server);
  controls.setState({
    signal: {kind: 'tones', tones: [createTone(DEFAULT_BEARING.bpfo, 3)]},
  });
  await openPoint();
  await pressControl('Measure');
  await pressControl('Capture');

  await pressControl('Save');

  await screen.findByText(/Synced$/);
  await screen.findByText('Waveform');
  expect(await screen.findByText('Bearing, stage 3')).toBeOnTheScreen();
});
