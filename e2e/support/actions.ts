import {buildAction, buildEvidence} from '../../dev/builders';
import {postMedia, postRecord} from '../../dev/stack/accounts';
import type {Phone} from './Phone';

/** Creates "Replace motor DE bearing" on the server, with a photo for each of `jpegs`. */
export async function postAction({api, asset}, jpegs = [], fields = {}) {
  const action = await postRecord(api, 'action', buildAction(asset, fields));
  for (const jpeg of jpegs) {
    const mediaKey = await postMedia(api, action.siteId, jpeg);
    await postRecord(api, 'evidence', buildEvidence(action, {mediaKey}));
  }
  return action;
}

/** Restarts the app, which syncs it if it is online, and opens the action from the list. */
export async function restartAndOpenAction(
  phone: Phone,
  title = 'Replace motor DE bearing',
) {
  await phone.start();
  await phone.pressControl('Actions', 'tab');
  await phone.pressControl(new RegExp(`^${title},`));
}

export async function editTitle(phone: Phone, title: string) {
  await phone.pressControl('Edit action');
  await phone.typeText('Title', title);
  await phone.pressControl('Save');
  await phone.getControl(title, 'heading').waitFor();
}

export async function editCaption(phone: Phone, name: string, caption: string) {
  await phone.pressControl(`More options, ${name}`);
  await phone.pressControl('Edit caption');
  await phone.typeText('Caption', caption);
  await phone.pressControl('Save');
  await phone.getControl(caption).waitFor();
}

/** Waits until the open action and its evidence have left the sync queue. */
export async function waitUntilSynced({page}: Phone) {
  await page
    .getByText(/^(Saved on this phone|Uploading)$/)
    .filter({visible: true})
    .first()
    .waitFor({state: 'hidden'});
}
