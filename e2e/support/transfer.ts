import type {Phone} from './Phone';

export const SAMPLE_REGISTER_PATH = 'docs/examples/register.csv';

/** Opens the row of Settings that has `title`. */
export async function openTransferScreen(
  phone: Phone,
  title: string,
): Promise<void> {
  await phone.pressControl('More options');
  await phone.pressControl('Settings');
  await phone.pressControl(new RegExp(`^${title},`));
}

export async function chooseRegister(phone: Phone, file): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl(/^(Choose a file|Choose another file|Other file)$/);
  await (await fileChooser).setFiles(file);
}
