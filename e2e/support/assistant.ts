import {randomUUID} from 'node:crypto';
import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import {getCollectionPath} from '../../src/api/syncApi';
import type {Phone} from './Phone';

async function patchRecord(api, entity, record, body) {
  const path = `${getCollectionPath(entity, record)}/${record.id}`;
  await api.sendMutation({
    mutationId: randomUUID(),
    entity,
    recordId: record.id,
    operation: 'update',
    path,
    body,
  });
}

export async function configureAssistant(
  {api, site, asset},
  {diagnosticsEnabled = true, bearing = DEFAULT_BEARING} = {},
) {
  await patchRecord(api, 'site', site, {diagnosticsEnabled});
  await patchRecord(api, 'node', asset, {bearing});
}

/** Saves a capture of one 3 mm/s tone at BPFO, and waits until Point detail shows it as synced. */
export async function saveBpfoReading(phone: Phone) {
  const frequencyHz = (DEFAULT_BEARING.bpfo * 1480) / 60;
  await phone.setControls({
    signal: {kind: 'tones', tones: [{frequencyHz, velocity: 3}]},
  });
  await phone.openPoint();
  await phone.pressControl('Measure');
  await phone.pressControl('Capture');
  await phone.pressControl('Save');
  await phone.getControl('Measure').waitFor();
  await phone.getText(/· Synced$/).waitFor();
  await phone.getText('Waveform').waitFor();
}
