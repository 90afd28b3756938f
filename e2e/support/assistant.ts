import {patchRecord} from '../../dev/stack/accounts';
import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import type {Phone} from './Phone';

export async function configureAssistant({api, site, asset}, {diagnosticsEnabled = true, bearing = DEFAULT_BEARING} = {}) {
  await patchRecord(api, 'site', site.id, {diagnosticsEnabled});
  await patchRecord(api, 'node', asset.id, {bearing});
}

/** Saves a capture of one 3 mm/s tone at BPFO, and waits until Point detail shows it as synced. */
export async function saveBpfoReading(phone: Phone) {
  const frequencyHz = (DEFAULT_BEARING.bpfo * 1480) / 60;
  await phone.setControls({signal: {kind: 'tones', tones: [{frequencyHz, velocity: 3}]}});
  await phone.openPoint();
  await phone.pressControl('Measure');
  await phone.pressControl('Capture');
  await phone.pressControl('Save');
  await phone.getControl('Measure').waitFor();
  await phone.getText(/· Synced$/).waitFor();
  await phone.getText('Waveform').waitFor();
}
