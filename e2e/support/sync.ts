import {buildPoint} from '../../dev/builders';
import {postRecord} from '../../dev/stack/accounts';
import type {Phone} from './Phone';

export function postTemperaturePoint({api, asset}, name = 'Bearing housing') {
  return postRecord(
    api,
    'point',
    buildPoint(asset, {name, technique: 'temperature'}),
  );
}

/** Saves a reading from the open Point detail screen. */
export async function saveTemperature(phone: Phone, value: string) {
  await phone.pressControl('Measure');
  await phone.typeText('Temperature', value);
  await phone.pressControl('Save');
  await phone.getControl('Measure').waitFor();
}

/** Restarts the app and presses the sync badge on Home. */
export async function restartAndOpenSync(phone: Phone, badgeText: RegExp) {
  await phone.start();
  await phone.pressControl(badgeText);
  await phone.getControl('Sync', 'heading').waitFor();
}
