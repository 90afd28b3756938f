import {
  editTitle,
  postAction,
  restartAndOpenAction,
  waitUntilSynced,
} from './support/actions';
import {expect, test as base} from './support/fixtures';

const NOTICE = 'Your edit was not applied';

const test = base.extend({
  /** Both phones edit the title offline. The admin edits later and reconnects first. */
  admin: async ({technician, plant, openPhone}, provide) => {
    await postAction(plant);
    const admin = await openPhone(plant.adminEmail);
    for (const phone of [technician, admin]) {
      await restartAndOpenAction(phone);
      await phone.setControls({isOnline: false});
    }
    await editTitle(technician, 'Earlier title');
    await editTitle(admin, 'Later title');
    for (const phone of [admin, technician]) {
      await phone.setControls({isOnline: true});
      await waitUntilSynced(phone);
    }
    await provide(admin);
  },
});

test('shows the later edit on both phones and tells the other author', async ({
  technician,
  admin,
}) => {
  await expect(admin.getControl('Later title', 'heading')).toBeVisible();
  await expect(technician.getControl('Later title', 'heading')).toBeVisible();
  await expect(technician.getText(NOTICE)).toBeVisible();
  await expect(admin.getText(NOTICE)).toBeHidden();
});

test('applies the dropped edit again with one tap on the list', async ({
  technician,
  admin,
}) => {
  await technician.pressControl('Back');

  await technician.pressControl('Apply again');

  await expect(admin.getControl('Earlier title', 'heading')).toBeVisible();
  await expect(technician.getText(NOTICE)).toBeHidden();
});
