import {act, screen, waitFor} from '@testing-library/react-native';
import {createPlant} from '../../../test/plant';
import {
  openPoint,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openEntry(technique, settings = {}) {
  const phone = await renderApp(
    createPlant({point: {technique, name: 'Housing'}}).server,
    {settings},
  );
  await openPoint('Cooling pump', 'Housing');
  await pressControl('Measure');
  return phone;
}

async function saveAndGetReading({server}) {
  await pressControl('Save');
  await waitFor(() => expect(server.listRecords('reading')).toHaveLength(1));
  return server.listRecords('reading')[0];
}

it.each(['7,5', '7.5'])('saves "%s" as 7.5', async text => {
  const phone = await openEntry('process');
  await typeText('Value', text);

  expect((await saveAndGetReading(phone)).overall).toBe(7.5);
});

it('saves −5 °C entered with the sign button', async () => {
  const phone = await openEntry('temperature');
  await typeText('Temperature', '5');
  await pressControl('Change sign, Temperature');

  expect((await saveAndGetReading(phone)).overall).toBe(-5);
});

it('treats a sign without digits as an empty field', async () => {
  const phone = await openEntry('temperature');
  await typeText('Temperature', '61');
  await pressControl('Change sign, Reference temperature');

  expect((await saveAndGetReading(phone)).overall).toBe(61);
});

it('stores 23 °F as −5 °C', async () => {
  const phone = await openEntry('temperature', {temperatureUnit: '°F'});
  await typeText('Temperature', '23');

  expect((await saveAndGetReading(phone)).overall).toBe(-5);
});

it('saves −5 °C from a Bluetooth thermometer', async () => {
  const phone = await openEntry('temperature');
  phone.controls.setState({temperatureCelsius: -5});
  await pressControl('Read thermometer');
  await pressControl(/^Probe 12/, 'radio');
  await screen.findByDisplayValue('-5');

  expect(await saveAndGetReading(phone)).toMatchObject({
    overall: -5,
    sensorId: 'Probe 12',
  });
});

it('says so when the thermometer reports an unknown value', async () => {
  const phone = await openEntry('temperature');
  phone.controls.setState({temperatureCelsius: null});
  await pressControl('Read thermometer');

  await pressControl(/^Probe 12/, 'radio');

  expect(
    await screen.findByText('The thermometer has no value yet'),
  ).toBeOnTheScreen();
});

it('uploads a thermal image with its reading', async () => {
  const phone = await openEntry('temperature');
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 1);
  phone.services.photoPicker.pickPhotos.mockResolvedValue([jpeg]);
  await typeText('Temperature', '61');
  await pressControl('Add photo');
  await pressControl(/gallery/i);
  await screen.findByText('Remove photo');

  const {photoKey} = await saveAndGetReading(phone);

  expect(phone.server.media.get(photoKey)).toEqual(jpeg);
});

it('saves a backdated oil analysis', async () => {
  const phone = await openEntry('oil');
  await typeText('Water', '640');
  await pressControl('Taken, Now');
  act(() =>
    phone.services.DateTimePicker.mock.lastCall[0].onConfirm(
      new Date('2026-03-01T08:00:00Z'),
    ),
  );

  expect((await saveAndGetReading(phone)).takenAt).toBe(
    '2026-03-01T08:00:00.000Z',
  );
});

it.each([
  ['Water', '-1', /^Enter a number from 0/],
  ['ISO particle code', '18/16', /^Use the form nn\/nn\/nn/],
])('explains why %s "%s" cannot be saved', async (label, text, message) => {
  await openEntry('oil');
  await typeText(label, text);

  await pressControl('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('asks before discarding typed values', async () => {
  await openEntry('process');
  await typeText('Value', '6');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
