import {act, screen} from '@testing-library/react-native';
import {createJpeg} from '../actions';
import {createPlant} from '../plant';
import {pressControl, renderApp, restartApp, typeText} from '../renderApp';

async function raiseActionAndOpenCamera() {
  await pressControl('Actions', 'tab');
  await pressControl('Raise action');
  await pressControl('Asset, Choose an asset');
  await pressControl('Cooling pump', 'radio');
  await typeText('Title', 'Replace the guard');
  await typeText('Description', 'Cracked at the hinge');
  await pressControl(/^Add a photo/);
  await pressControl('Take a photo');
}

async function restartAndOpenAction(phone) {
  restartApp(phone);
  await pressControl('Actions', 'tab');
  await pressControl(/^Replace the guard,/);
}

it('shows the photo with its edited caption after a restart', async () => {
  const phone = await renderApp(createPlant().server);
  phone.services.photoPicker.pickPhotos.mockResolvedValue([createJpeg()]);
  await raiseActionAndOpenCamera();
  await pressControl('More options, Photo 1');
  await pressControl('Edit caption');
  await typeText('Caption', 'Crack at the hinge');
  await pressControl('Save');
  await screen.findByText('Crack at the hinge');

  await restartAndOpenAction(phone);

  expect(await screen.findByText('Crack at the hinge')).toBeOnTheScreen();
});

it('keeps the action and its text when the app is killed while the camera is open', async () => {
  const phone = await renderApp(createPlant().server);
  await screen.findByText(/^Synced/);
  act(() => phone.controls.setState({isOnline: false}));
  phone.services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await raiseActionAndOpenCamera();

  await restartAndOpenAction(phone);

  expect(await screen.findByText('Cracked at the hinge')).toBeOnTheScreen();
});
