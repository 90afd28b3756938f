import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures';
import {
  chooseRegister,
  openTransferScreen,
  SAMPLE_REGISTER_PATH,
} from './support/transfer';

async function shareFile(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.pressControl('Share');
  return readFile(await (await download).path(), 'utf8');
}

test('an imported register appears in the Tree', async ({plant, openPhone}) => {
  const phone = await openPhone(plant.adminEmail);
  await openTransferScreen(phone, 'Import asset register');
  await chooseRegister(phone, SAMPLE_REGISTER_PATH);

  await phone.pressControl('Import');

  await phone.pressControl('Done');
  await phone.pressControl('Back');
  await phone.pressControl('Tree', 'tab');
  await expect(phone.getControl(/^Water plant,/)).toBeVisible();
});

test('the exported register is shared as CSV', async ({technician}) => {
  await openTransferScreen(technician, 'Export');
  await technician.pressControl(/^Asset register,/, 'radio');

  await technician.pressControl('Create CSV');

  expect(await shareFile(technician)).toContain('Motor DE H,Vibration,H,mm/s');
});

test('the report is shared as a PDF', async ({technician}) => {
  await openTransferScreen(technician, 'Condition report');

  await technician.pressControl('Create PDF');

  expect(await shareFile(technician)).toMatch(/^%PDF-/);
});
