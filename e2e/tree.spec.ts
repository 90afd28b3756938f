import {expect, test} from './support/fixtures';

test("focuses the Tree's search from Home and keeps the focus while typing", async ({
  technician,
}) => {
  const searchField = technician.page.getByRole('searchbox');
  await technician.pressControl('Search');
  await expect(searchField).toBeFocused();

  await technician.page.keyboard.type('boiler');
  await technician.getText('Nothing matches').waitFor();
  await technician.page.keyboard.type(' fan');

  await expect(searchField).toHaveValue('boiler fan');
});

test('uploads an asset with the points of its template', async ({
  plant,
  openPhone,
  technician,
}) => {
  const admin = await openPhone(plant.adminEmail);
  await admin.pressControl('Tree', 'tab');
  await admin.pressControl('Add asset or area');
  await admin.pressControl('Add asset');
  await admin.pressControl('Template, No template');
  await admin.pressControl(/^Vessel,/, 'radio');
  await admin.getControl('Template, Vessel').waitFor();
  await admin.typeText('Name', 'Air receiver');

  await admin.pressControl('Save');

  await admin.getControl(/^Pressure,/).waitFor();
  await admin.pressControl('Back');
  await admin.pressControl('Home', 'tab');
  await admin.getText(/^Synced/).waitFor();
  await technician.pressControl('More options');
  await technician.pressControl('Sync now');
  await technician.pressControl('Tree', 'tab');
  await technician.expandNode('Air receiver');
  await expect(technician.getControl(/^Shell check,/)).toBeVisible();
});
