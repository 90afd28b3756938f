import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAction,
  buildEvidence,
  buildPointReading,
} from '../../dev/builders';
import {ApiError} from '../../src/api/ApiError';
import {createPhone, openPhoneSession} from '../phone';
import {createPlant} from '../plant';
import {openPoint, pressControl, renderApp, renderPhone} from '../renderApp';

const FORBIDDEN = new ApiError(403, {
  code: 'forbidden',
  message: 'role is too low',
  field: null,
});

/** Opens the Sync screen with a refused action and an evidence item that depends on it. */
async function openSyncWithRefusedAction() {
  const {server, asset, point} = createPlant();
  const reading = server.insertRecord('reading', buildPointReading(point));
  const phone = await createPhone(server);
  const session = await openPhoneSession(phone);
  server.refusal = FORBIDDEN;
  await session.commit(async writer => {
    const action = await writer.create('action', buildAction(asset));
    await writer.create(
      'evidence',
      buildEvidence(action, {readingId: reading.id}),
    );
  });
  await session.syncLoop.waitUntilIdle();
  await session.close();
  server.refusal = null;
  renderPhone(phone);
  await pressControl('1 failed to sync');
  return server;
}

it('shows why an item failed and why another waits', async () => {
  await openSyncWithRefusedAction();

  expect(
    await screen.findByText(/^Your role does not allow this/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Waits for a failed item above/)).toBeOnTheScreen();
});

it('uploads everything on Retry all', async () => {
  const server = await openSyncWithRefusedAction();

  await pressControl('Retry all');

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  expect(server.listRecords('evidence')).toHaveLength(1);
});

it('lists the dependants before Discard removes them', async () => {
  const server = await openSyncWithRefusedAction();
  await pressControl('Discard');
  expect(
    await screen.findByText(/• New evidence · Replace motor DE bearing/),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1));

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  expect(server.listRecords('action')).toEqual([]);
});

it('says that the disk is full and keeps the capture on screen', async () => {
  const {server} = createPlant();
  const {store} = await renderApp(server);
  await openPoint();
  await pressControl('Measure');
  await pressControl('Capture');
  await screen.findByRole('button', {name: 'Save'});
  const write = jest
    .spyOn(store, 'set')
    .mockRejectedValue(new Error('ENOSPC: no space left on device'));

  await pressControl('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  write.mockRestore();
  await pressControl('Save');
  expect(await screen.findByText(/· Synced$/)).toBeOnTheScreen();
});
