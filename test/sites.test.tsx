import {screen} from '@testing-library/react-native';
import {createPlant} from './plant';
import {pressControl, renderApp, typeText} from './renderApp';

async function openSites() {
  await renderApp(createPlant({role: 'admin'}).server);
  await screen.findByLabelText('In alarm, 0');
  await pressControl('More options');
  await pressControl('Settings');
  await pressControl(/^Sites/);
}

it('selects a new site', async () => {
  await openSites();

  await pressControl('New site');
  await typeText('Site name', 'Riverside Works');
  await pressControl('Create site');

  expect(
    await screen.findByRole('button', {name: /^Riverside Works,.*Current$/}),
  ).toBeOnTheScreen();
});

it('lists a renamed site under its new name', async () => {
  await openSites();

  await pressControl(/^Northgate Mill,/);
  await typeText('Site name', 'Southgate Mill');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', {name: /^Southgate Mill,/}),
  ).toBeOnTheScreen();
});
