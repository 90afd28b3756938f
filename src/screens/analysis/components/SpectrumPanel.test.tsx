import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {Provider} from 'react-redux';
import {buildAsset, buildPoint, buildSite} from '../../../../dev/builders';
import {DEFAULT_BEARING, synthesizeTones} from '../../../../dev/sensor/signals';
import {createSeriesPath} from '../../../components/charts/paths';
import {settingsSlice} from '../../../redux/settings/slice';
import {analyzeCapture} from '../../../signal/analysis';
import {useSpectrumView} from '../useSpectrumView';
import {SpectrumPanel} from './SpectrumPanel';

jest.mock('../../../components/charts/paths', () => {
  const actual = jest.requireActual('../../../components/charts/paths');
  return {...actual, createSeriesPath: jest.fn(actual.createSeriesPath)};
});
jest.mock('../useSpectrumView', () => ({
  useSpectrumView: jest.fn(
    jest.requireActual('../useSpectrumView').useSpectrumView,
  ),
}));

const SETTINGS = {fmax: 1000, lines: 800};
const TONES = [
  {frequencyHz: 24.67, velocity: 4},
  {frequencyHz: 88.43, velocity: 3},
  {frequencyHz: 900, velocity: 0.1},
];
/** The chart's plot spans about 14 to 314 px, so that one pixel is one hertz at first. */
const CHART_WIDTH = 320;
const BPFO_X = 14 + 88;

function renderPanel({
  velocityUnit = 'mm/s',
  driftVelocity = 0,
  ...props
} = {}) {
  const asset = buildAsset(buildSite(), {bearing: DEFAULT_BEARING});
  const {spectra, metrics} = analyzeCapture(
    {...synthesizeTones(TONES, SETTINGS), ...SETTINGS},
    {nominalRpm: 1480, typedRpm: null},
  );
  spectra.velocity[1] = driftVelocity;
  const store = configureStore({
    reducer: {settings: settingsSlice.reducer},
    preloadedState: {settings: {velocityUnit}},
  });
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <SpectrumPanel
          pointContext={{asset, point: buildPoint(asset)}}
          reading={{metrics, findings: []}}
          spectra={spectra}
          {...props}
        />
      </Provider>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: {layout: {width: CHART_WIDTH}},
  });
}

function performGesture(name, events) {
  const gesture = createGestureController(`spectrum-${name}`);
  act(() => gesture.begin());
  act(() => gesture.activate());
  for (const event of events) {
    act(() => gesture.update(event));
  }
  act(() => gesture.end());
}

function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
}

const getSummary = () => screen.getByRole('img').props['aria-label'];

it('snaps a dragged cursor to the interpolated peak', () => {
  renderPanel();

  performGesture('drag', [{x: 60}, {x: BPFO_X + 6}]);

  expect(screen.getByText('88.4 Hz · 3.00 mm/s')).toBeOnTheScreen();
  expect(screen.getByText('3.58× · matches BPFO')).toBeOnTheScreen();
});

it('renders neither the panel nor the path while the cursor is dragged', () => {
  renderPanel();
  expect(createSeriesPath).toHaveBeenCalled();
  jest.clearAllMocks();

  performGesture('drag', [{x: 50}, {x: 70}, {x: BPFO_X}]);

  expect(screen.getByText(/^88.4 Hz/)).toBeOnTheScreen();
  expect(useSpectrumView).not.toHaveBeenCalled();
  expect(createSeriesPath).not.toHaveBeenCalled();
});

it('zooms with a pinch', () => {
  renderPanel();

  performGesture('pinch', [{scale: 2, focalX: 0}]);

  expect(getSummary()).toMatch('from 0.0 Hz to 150.0 Hz');
});

it('pans with the buttons', () => {
  renderPanel();

  pressControl('Move right');

  expect(getSummary()).toMatch('from 150.0 Hz to 450.0 Hz');
});

it('brings the next peak into view when stepping to it', () => {
  renderPanel();

  pressControl('Next peak');
  pressControl('Next peak');

  expect(getSummary()).toMatch('from 700.0 Hz to 1000.0 Hz');
});

it('does not scale the amplitude axis to integration noise', () => {
  renderPanel({driftVelocity: 80});

  const scaleY = createSeriesPath.mock.lastCall[3];

  expect(scaleY(0) - scaleY(4)).toBeGreaterThan(100);
});

it.each([
  ['CPM', '1480 CPM · 4.00 mm/s'],
  ['Orders', '1.00× · 4.00 mm/s'],
])('reads the cursor in %s', (unit, expectedText) => {
  renderPanel();
  pressControl('Cursor and axes');

  pressControl(unit, 'radio');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reads the amplitude in in/s', () => {
  renderPanel({velocityUnit: 'in/s'});

  expect(screen.getByText('24.7 Hz · 0.157 in/s')).toBeOnTheScreen();
});

it('starts sidebands one order from the cursor', () => {
  renderPanel();
  pressControl('Next peak');
  pressControl('Cursor and axes');

  pressControl('Sidebands', 'radio');

  expect(screen.getByText('Spacing 24.7 Hz')).toBeOnTheScreen();
});

it('moves the cursor to a peak from the list', () => {
  renderPanel();
  pressControl('Largest peaks');

  pressControl(/BPFO/, 'radio');

  expect(screen.getByText('88.4 Hz · 3.00 mm/s')).toBeOnTheScreen();
});

it("puts the cursor on a finding's peak in the finding's spectrum", () => {
  const ref = createRef();
  renderPanel({ref});

  act(() =>
    ref.current.showFinding({
      component: 'outer',
      peaks: [{spectrum: 'acceleration', frequencyHz: 88.4, amplitude: 0.17}],
    }),
  );

  expect(screen.getByText('88.4 Hz · 0.170 g')).toBeOnTheScreen();
});

it("gives the baseline's amplitude at the cursor", () => {
  const waveform = synthesizeTones(
    [{frequencyHz: 24.67, velocity: 1.3}],
    SETTINGS,
  );
  const {spectra, metrics} = analyzeCapture(
    {...waveform, ...SETTINGS},
    {nominalRpm: 1480, typedRpm: null},
  );

  renderPanel({
    baseline: {
      data: {spectra, reading: {metrics, takenAt: '2020-03-01T12:00:00Z'}},
    },
  });

  expect(screen.getByText(/^Baseline, .*2020 · 1.30 mm\/s$/)).toBeOnTheScreen();
});
