import {buildPointReading} from '../../dev/builders';
import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import {createCapture, createTone} from '../../test/diagnostics';
import {createPhone, openPhoneSession} from '../../test/phone';
import {createPlant} from '../../test/plant';
import {getRecord} from '../database/records';
import {analyzeCapture} from '../signal/analysis';
import {prepareVibrationReading} from './prepareVibrationReading';
import {reassessReading} from './reassessReading';
import {saveVibrationReading} from './saveVibrationReading';
import {setFindingDismissed} from './setFindingDismissed';

const DAMAGED_CAPTURE = createCapture({
  tones: [createTone(DEFAULT_BEARING.bpfo, 3)],
});
const NOISY_CAPTURE = createCapture({noiseG: 0.09});

function createMonitoredPlant(asset = {bearing: DEFAULT_BEARING}) {
  return createPlant({
    role: 'analyst',
    site: {diagnosticsEnabled: true},
    asset,
  });
}

function insertQuietReading({server, point}, fields = {}) {
  const capture = createCapture({noiseG: 0.03});
  const {metrics} = analyzeCapture(capture, {nominalRpm: 1480, typedRpm: null});
  const takenAt = '2020-01-01T00:00:00.000Z';
  server.insertRecord(
    'reading',
    buildPointReading(point, {
      takenAt,
      fmax: 2000,
      lines: 1600,
      metrics,
      ...fields,
    }),
  );
}

async function saveCapture(plant, capture, typedRpm = null) {
  const session = await openPhoneSession(await createPhone(plant.server));
  const draft = await prepareVibrationReading(session, {
    pointContext: plant,
    capture,
    typedRpm,
    routeRunId: null,
  });
  const reading = await saveVibrationReading(session, draft);
  const reloadReading = () =>
    session.database.read(connection =>
      getRecord(connection, 'reading', reading.id),
    );
  return {session, reading, reloadReading};
}

it('stores the English sentence with a finding', async () => {
  const {reading} = await saveCapture(createMonitoredPlant(), DAMAGED_CAPTURE);

  expect(reading.findings[0].text).toMatch(
    /^A peak at 88.4 Hz in the velocity spectrum/,
  );
});

it('leaves the status ok despite a finding', async () => {
  const {reading} = await saveCapture(createMonitoredPlant(), DAMAGED_CAPTURE);

  expect(reading).toMatchObject({status: 'ok', findings: [{stage: 3}]});
});

it('does not assess a static asset, even with a typed speed', async () => {
  const plant = createMonitoredPlant({assetType: 'static', rpm: null});

  const {reading} = await saveCapture(plant, DAMAGED_CAPTURE, 1480);

  expect(reading).toMatchObject({assessedAt: null, findings: []});
});

it('compares with the earlier readings of the point', async () => {
  const plant = createMonitoredPlant();
  insertQuietReading(plant);

  const {reading} = await saveCapture(plant, NOISY_CAPTURE);

  expect(reading.findings).toMatchObject([{code: 'bearing_stage2_raised'}]);
});

it('does not compare with an excluded reading', async () => {
  const plant = createMonitoredPlant();
  insertQuietReading(plant, {exclusionReason: 'wrong_point'});

  const {reading} = await saveCapture(plant, NOISY_CAPTURE);

  expect(reading.findings).toEqual([]);
});

it('finds the defect when run again after bearing data is added', async () => {
  const plant = createMonitoredPlant({bearing: null});
  const {session, reading, reloadReading} = await saveCapture(
    plant,
    DAMAGED_CAPTURE,
  );
  const asset = {...plant.asset, bearing: DEFAULT_BEARING};

  await reassessReading(session, {...plant, asset}, reading);

  expect(await reloadReading()).toMatchObject({
    findings: [{stage: 3, component: 'outer'}],
    skippedChecks: [{fault: 'misalignment'}],
  });
});

it('keeps a finding dismissed when run again', async () => {
  const plant = createMonitoredPlant();
  const {session, reading, reloadReading} = await saveCapture(
    plant,
    DAMAGED_CAPTURE,
  );
  const [{id}] = reading.findings;
  await setFindingDismissed(session, reading.id, id, true);

  await reassessReading(session, plant, reading);

  expect((await reloadReading()).findings).toMatchObject([
    {id, dismissedAt: expect.any(String)},
  ]);
});
