import {synthesizeTones} from '../../dev/sensor/signals';
import {createPhone, openPhoneSession} from '../../test/phone';
import {createPlant} from '../../test/plant';
import {getRecord} from '../database/records';
import {loadVibrationData} from './loadVibrationData';
import {prepareVibrationReading} from './prepareVibrationReading';
import {saveVibrationReading} from './saveVibrationReading';

const SETTINGS = {fmax: 1000, lines: 800};
const CAPTURE = {
  ...synthesizeTones([{frequencyHz: 24.67, velocity: 4}], SETTINGS),
  ...SETTINGS,
  axis: 'H',
  sensorId: 'TR-2041',
};

async function saveAndSync({server, ...pointContext}) {
  const session = await openPhoneSession(await createPhone(server));
  const draft = await prepareVibrationReading(session, {
    pointContext,
    capture: CAPTURE,
    typedRpm: null,
    routeRunId: null,
  });
  const reading = await saveVibrationReading(session, draft);
  await session.syncLoop.requestSync();
  return reading;
}

it('makes the waveform available on a second phone', async () => {
  const plant = createPlant();
  const {id} = await saveAndSync(plant);

  const secondSession = await openPhoneSession(await createPhone(plant.server));

  const reading = await secondSession.database.read(connection =>
    getRecord(connection, 'reading', id),
  );
  expect(
    (await loadVibrationData(secondSession, reading)).waveform.samples,
  ).toEqual(CAPTURE.samples);
});

it('remembers Fmax and lines on the point', async () => {
  const plant = createPlant();

  await saveAndSync(plant);

  expect(plant.server.getRecord(plant.point.id)).toMatchObject(SETTINGS);
});
