import {screen} from '@testing-library/react-native';
import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import {createTone} from '../diagnostics';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp} from '../renderApp';

it('produces no findings for a peak at BPFO when diagnostics are off', async () => {
  const {server} = createPlant({
    site: {diagnosticsEnabled: false},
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
  expect(
    screen.queryByText(/Bearing, stage|No fault found|Not assessed/),
  ).toBeNull();
});
