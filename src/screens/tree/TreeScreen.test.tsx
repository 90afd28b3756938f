import {screen, waitFor} from '@testing-library/react-native';
import {buildArea, buildAsset} from '../../../dev/builders';
import {createPlant} from '../../../test/plant';
import {pressControl, renderApp, typeText} from '../../../test/renderApp';

async function openTree(server) {
  await renderApp(server);
  await pressControl('Tree', 'tab');
}

async function chooseMenuItem(name, label) {
  await pressControl('Edit tree');
  await pressControl(`Options for ${name}`);
  await pressControl(label);
}

function waitForRecord(server, id, expected) {
  return waitFor(() => expect(server.getRecord(id)).toMatchObject(expected));
}

it('offers a technician no editing', async () => {
  await openTree(createPlant().server);

  await screen.findByText('Asset details');

  expect(screen.queryByLabelText(/^(Edit tree|Add )/)).toBeNull();
});

it('opens Asset detail for a technician', async () => {
  await openTree(createPlant().server);

  await pressControl('Asset details');

  expect(await screen.findByText('No open actions')).toBeOnTheScreen();
});

it("replaces the search with the filter of Home's count tile", async () => {
  await openTree(createPlant().server);
  await typeText('Search name or tag code', 'fan');
  await pressControl('Home', 'tab');

  await pressControl('In alarm, 0');

  expect(await screen.findByRole('radio', {name: 'Alarm 0'})).toBeChecked();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('adds an area', async () => {
  await openTree(createPlant({role: 'admin'}).server);
  await pressControl('Add asset or area');
  await pressControl('Add area');
  await typeText('Name', ' Boiler house ');

  await pressControl('Add area');

  expect(
    await screen.findByLabelText(/^Boiler house, 0 assets/),
  ).toBeOnTheScreen();
});

it('renames a point', async () => {
  const {server, point} = createPlant({role: 'admin'});
  await openTree(server);
  await chooseMenuItem('Motor DE H', 'Rename');
  await typeText('Name', 'Motor NDE H');

  await pressControl('Rename');

  await waitForRecord(server, point.id, {name: 'Motor NDE H'});
});

it('moves a point to another asset', async () => {
  const {server, site, point} = createPlant({role: 'admin'});
  const fan = server.insertRecord('node', buildAsset(site, {name: 'Roof fan'}));
  await openTree(server);
  await pressControl(/^Cooling pump,/);
  await chooseMenuItem('Motor DE H', 'Move');
  await pressControl('Roof fan', 'radio');

  await pressControl('Move here');

  await waitForRecord(server, point.id, {assetId: fan.id});
});

it('moves an asset into an area', async () => {
  const {server, site, asset} = createPlant({role: 'admin'});
  const area = server.insertRecord('node', buildArea(site));
  await openTree(server);
  await chooseMenuItem('Cooling pump', 'Move');
  await pressControl('Pump house', 'radio');

  await pressControl('Move here');

  await waitForRecord(server, asset.id, {parentId: area.id});
});

it('does not offer an area its own subtree as a destination', async () => {
  const {server, site} = createPlant({role: 'admin'});
  const area = server.insertRecord('node', buildArea(site));
  server.insertRecord(
    'node',
    buildArea(site, {name: 'Pit', parentId: area.id}),
  );
  await openTree(server);

  await chooseMenuItem('Pump house', 'Move');

  await screen.findByText('Move here');
  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Northgate Mill/);
});

it('keeps Delete disabled until the whole name is typed', async () => {
  await openTree(createPlant({role: 'admin'}).server);
  await chooseMenuItem('Cooling pump', 'Delete');

  await typeText('Type the name to confirm', 'Cooling');

  expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
});

it('deletes an asset without deleting the rows of its points', async () => {
  const {server, asset, point} = createPlant({role: 'admin'});
  await openTree(server);
  await chooseMenuItem('Cooling pump', 'Delete');
  await typeText('Type the name to confirm', 'Cooling pump');

  await pressControl('Delete');

  await waitForRecord(server, asset.id, {deletedAt: expect.any(String)});
  expect(server.getRecord(point.id).deletedAt).toBeNull();
});
