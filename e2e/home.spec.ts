import {expect, test} from './support/fixtures';

test('opens Sync from the sync badge', async ({technician}) => {
  await technician.getText(/^Synced/).click();

  await expect(technician.getControl('Sync', 'heading')).toBeVisible();
});
