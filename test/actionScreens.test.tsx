import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildAction, buildEvidence, buildPointReading} from '../dev/builders';
import {createJpeg, createPlantWithAction} from './actions';
import {createPlant} from './plant';
import {openPoint, pressControl, renderApp, typeText} from './renderApp';

const BEARING_FINDING = {
  id: 'finding-1',
  fault: 'bearing',
  stage: 3,
  component: 'outer',
  confidence: 0.9,
  code: 'bearing_stage3_tone',
  parameters: {frequencyHz: 88.4},
  peaks: [],
  text: 'Outer race defect.',
  dismissedAt: null,
};

async function openAction({server}) {
  const phone = await renderApp(server);
  await pressControl('Actions', 'tab');
  await pressControl(/^Replace motor DE bearing,/);
  await screen.findByText('Raised by');
  return phone;
}

describe('the list', () => {
  beforeEach(async () => {
    const {server, asset} = createPlantWithAction();
    const urgentFields = {title: 'Fix the leak', priority: 'urgent'};
    server.insertRecord('action', buildAction(asset, urgentFields));
    await renderApp(server);
    await pressControl('Actions', 'tab');
    await screen.findByText('Fix the leak');
    await screen.findByText('Open 2');
  });

  const listTitles = () =>
    screen.queryAllByText(/^(Fix|Replace) /).map(text => text.props.children);

  it('puts the most urgent action first', () => {
    expect(listTitles()).toEqual(['Fix the leak', 'Replace motor DE bearing']);
  });

  it('filters by priority', async () => {
    await pressControl('Priority');
    await pressControl('Medium', 'radio');

    await waitFor(() =>
      expect(listTitles()).toEqual(['Replace motor DE bearing']),
    );
  });

  it('searches the title and the asset together', async () => {
    await typeText('Search actions', 'pump leak');

    await waitFor(() => expect(listTitles()).toEqual(['Fix the leak']));
  });
});

describe('raising an action from a point in alarm', () => {
  async function openForm({server, point}, findings = []) {
    const reading = server.insertRecord(
      'reading',
      buildPointReading(point, {overall: 7.5, findings}),
    );
    await renderApp(server);
    await openPoint();
    await screen.findByText('7.50');
    fireEvent.press(
      (await screen.findAllByRole('button', {name: 'Raise action'}))[0],
    );
    await screen.findByLabelText('Title');
    return reading;
  }

  it('prefills the asset, the title and the priority', async () => {
    const plant = createPlant();
    await openForm(plant);

    await pressControl('Raise action');

    await screen.findByText('Raised by');
    await waitFor(() =>
      expect(plant.server.listRecords('action')).toMatchObject([
        {
          assetId: plant.asset.id,
          title: 'Investigate alarm at Motor DE H',
          priority: 'high',
        },
      ]),
    );
  });

  it('attaches the reading', async () => {
    await openForm(createPlant());

    await pressControl('Raise action');

    await screen.findByText('Raised by');
    expect(
      screen.getByRole('button', {name: 'Motor DE H, 7.50 mm/s, Alarm'}),
    ).toBeOnTheScreen();
  });

  it('takes the title and the priority from a finding', async () => {
    await openForm(createPlant(), [BEARING_FINDING]);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Replace bearing at Motor DE H',
    );
    expect(screen.getByRole('radio', {name: 'Urgent'})).toBeChecked();
  });

  it("adds the reading to the asset's open action on request", async () => {
    const plant = createPlantWithAction();
    const reading = await openForm(plant);

    await pressControl(/Add to it$/);

    await screen.findByText('Raised by');
    await waitFor(() =>
      expect(plant.server.listRecords('evidence')).toMatchObject([
        {actionId: plant.action.id, readingId: reading.id},
      ]),
    );
  });
});

describe('raising an action from an asset', () => {
  async function openForm({server}) {
    await renderApp(server);
    await openPoint();
    await screen.findByText('No readings yet');
    await pressControl('More options');
    await pressControl(/^Open asset/);
    await pressControl('Raise action');
    await screen.findByLabelText('Title');
  }

  it('saves it for the asset, without a point', async () => {
    const plant = createPlant();
    await openForm(plant);
    await typeText('Title', 'Refit the guard');

    await pressControl('Raise action');

    await screen.findByText('Raised by');
    await waitFor(() =>
      expect(plant.server.listRecords('action')).toMatchObject([
        {assetId: plant.asset.id, pointId: null, title: 'Refit the guard'},
      ]),
    );
  });

  it('offers to open an existing action, since there is no reading to add', async () => {
    await openForm(createPlantWithAction());

    await pressControl(/Open it$/);

    expect(await screen.findByText('Raised by')).toBeOnTheScreen();
  });
});

describe('planning', () => {
  async function saveAndExpect({server, action}, expectedFields) {
    await pressControl('Save');
    await screen.findByText('Raised by');
    await waitFor(() =>
      expect(server.getRecord(action.id)).toMatchObject(expectedFields),
    );
  }

  it('assigns the action to a member of the site', async () => {
    const plant = createPlantWithAction();
    await openAction(plant);
    await pressControl('Edit action');

    await pressControl('Assignee, Nobody');
    await pressControl('Test technician', 'radio');

    await saveAndExpect(plant, {assigneeId: plant.server.user.id});
  });

  it('saves the local day of the picked date as the due date', async () => {
    const plant = createPlantWithAction();
    const {services} = await openAction(plant);
    await pressControl('Edit action');

    await pressControl('Due date, Not set');
    const [{onConfirm}] = services.DateTimePicker.mock.lastCall;
    act(() => onConfirm(new Date(2030, 2, 14, 23, 30)));

    await saveAndExpect(plant, {dueDate: '2030-03-14'});
  });

  it('clears the due date', async () => {
    const plant = createPlantWithAction({action: {dueDate: '2030-03-14'}});
    await openAction(plant);
    await pressControl('Edit action');

    await pressControl('Clear, Due date');

    await saveAndExpect(plant, {dueDate: null});
  });
});

it('reopens a closed action without its closing note', async () => {
  const {server, action} = createPlantWithAction({
    role: 'analyst',
    action: {
      status: 'closed',
      closedAt: '2026-01-05T09:00:00.000Z',
      closingNote: 'New bearing fitted.',
    },
  });
  await renderApp(server);
  await pressControl('Actions', 'tab');
  await pressControl('Closed', 'radio');
  await pressControl(/^Replace motor DE bearing,/);

  await pressControl('Reopen');
  await screen.findByText('Its closing note will be removed.');
  fireEvent.press(screen.getAllByRole('button', {name: 'Reopen'}).at(-1));

  await screen.findByRole('button', {name: 'Start work'});
  await waitFor(() =>
    expect(server.getRecord(action.id)).toMatchObject({
      status: 'open',
      closedAt: null,
      closingNote: null,
    }),
  );
});

it('opens an attached reading', async () => {
  const plant = createPlantWithAction();
  const {server, point, action} = plant;
  const {id: readingId} = server.insertRecord(
    'reading',
    buildPointReading(point, {overall: 7.5}),
  );
  server.insertRecord('evidence', buildEvidence(action, {readingId}));
  await openAction(plant);

  await pressControl('Motor DE H, 7.50 mm/s, Alarm');

  expect(await screen.findByText(/^Reading of /)).toBeOnTheScreen();
});

it('keeps a title of 121 characters in the form and says why', async () => {
  await openAction(createPlantWithAction());
  await pressControl('Edit action');
  await typeText('Title', 'x'.repeat(121));

  await pressControl('Save');

  expect(
    await screen.findByText('Use at most 120 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(121));
});

it('offers a technician no way to close an action', async () => {
  await openAction(createPlantWithAction());

  await pressControl('Start work');

  await screen.findByRole('button', {name: 'Pause work'});
  expect(screen.queryByRole('button', {name: 'Close action'})).toBeNull();
});

it('offers the gallery and not the camera when camera access is denied', async () => {
  const {controls} = await openAction(createPlantWithAction());
  controls.setState({isCameraAllowed: false});

  await pressControl('Add evidence');

  await screen.findByRole('button', {
    name: /^Choose from the gallery, Camera access is off/,
  });
  expect(screen.queryByRole('button', {name: 'Take a photo'})).toBeNull();
});

it('keeps the photo when the picker for its replacement is cancelled', async () => {
  const {services} = await openAction(createPlantWithAction({photoCount: 1}));
  services.photoPicker.pickPhotos.mockResolvedValue([]);
  const {uri} = (await screen.findByRole('img', {name: 'Photo 1'})).props
    .source;
  await pressControl('More options, Photo 1');
  await pressControl('Replace');

  await pressControl('Take a photo');
  await act(() => services.photoPicker.pickPhotos.mock.results[0].value);

  expect(screen.getByRole('img', {name: 'Photo 1'})).toHaveProp('source', {
    uri,
  });
});

it('stays on the photo when the share sheet is cancelled', async () => {
  const plant = createPlantWithAction({photoCount: 1});
  const {services} = await openAction(plant);
  const {version} = plant.server;
  await pressControl('Photo 1');

  await pressControl('Share');

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      name: 'Replace motor DE bearing 1.jpg',
      mimeType: 'image/jpeg',
      bytes: createJpeg(0),
    }),
  );
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(plant.server.version).toBe(version);
});
