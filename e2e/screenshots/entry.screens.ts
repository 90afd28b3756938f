import {test} from '../support/fixtures';
import {saveScreenshots} from './saveScreenshots';

const ENTRIES = [
  {name: 'visual', asset: 'Cooling pump 1', point: 'Seal check'},
  {name: 'process', asset: 'Deaerator', point: 'Pressure'},
  {name: 'lubrication', asset: 'FD fan 1', point: 'Fan bearing grease'},
  {name: 'oil', asset: 'Refiner gearbox', point: 'Sump oil'},
];

test('off-route collection and manual entry', async ({openPhone}) => {
  const phone = await openPhone('technician@example.com');
  await phone.pressControl('More options');
  await phone.pressControl('Off-route collection');
  await phone.typeText('Search name or tag code', 'turbine');
  await saveScreenshots(phone, 'off-route-no-match');

  for (const {name, asset, point} of ENTRIES) {
    await phone.typeText('Search name or tag code', asset);
    await phone.pressControl(new RegExp(`^${asset},`));
    await phone.pressControl(new RegExp(`^${point},`));
    if (name === 'oil') {
      await phone.pressControl('Save');
    }
    await saveScreenshots(phone, `entry-${name}`);
    await phone.pressControl('Close');
  }

  await phone.typeText('Search name or tag code', 'pump');
  await phone.pressControl(/^Condensate pump,/);
  await saveScreenshots(phone, 'off-route');
  await phone.pressControl('New ad-hoc point');
  await saveScreenshots(phone, 'off-route-new-point');
  await phone.pressControl('Close');

  await phone.pressControl(/^Motor DE,/);
  await phone.pressControl('Read thermometer');
  await saveScreenshots(phone, 'entry-thermometer');
  await phone.pressControl(/^Probe 12/, 'radio');
  await saveScreenshots(phone, 'entry-temperature');
});
