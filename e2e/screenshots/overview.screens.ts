import {test} from '../support/fixtures';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

test('sign in, Home, Tree and Point detail', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.getControl('Sign in').waitFor();
  await saveScreenshots(phone, 'sign-in');
  await phone.signIn('technician@example.com');
  await saveScreenshots(phone, 'home');
  await phone.pressControl('More options');
  await saveScreenshots(phone, 'home-menu');
  await phone.pressControl('Sync now');

  await phone.pressControl('Tree', 'tab');
  await phone.pressControl(/^Pump house,/);
  await phone.pressControl(/^Cooling pump 2,/);
  await saveScreenshots(phone, 'tree');
  await phone.pressControl(/^Motor DE H,/);
  await phone.getText('Waveform').waitFor();
  await saveScreenshots(phone, 'point');
  await scrollScreen(phone, 600);
  await saveScreenshots(phone, 'point-scrolled');
});
