import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildAction, buildPointReading} from '../dev/builders';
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
