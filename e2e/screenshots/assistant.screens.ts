import {configureAssistant, saveBpfoReading} from '../support/assistant';
import {test} from '../support/fixtures';
import {saveScreenshots, scrollScreen} from './saveScreenshots';

async function scrollToControl(phone, name, role = 'button') {
  await phone
    .getControl(name, role)
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

test('needs attention', async ({openPhone}) => {
  const phone = await openPhone('analyst@example.com');
  await scrollToControl(phone, /^See all/);
  await saveScreenshots(phone, 'attention-home');
  await phone.page
    .getByRole('button', {name: /^See all/})
    .first()
    .click();
  await saveScreenshots(phone, 'attention-list');
  await scrollScreen(phone, 2000);
  await saveScreenshots(phone, 'attention-list-end');
  await phone.typeText('Search name or tag code', 'compressor');
  await saveScreenshots(phone, 'attention-no-match');

  await phone.typeText('Search name or tag code', 'P-322');
  await phone.pressControl(/^Stock pump 2,/);
  await phone.getText('Waveform').waitFor();
  await phone.pressControl(/^Patterns to watch/);
  await scrollToControl(phone, /^Patterns to watch/);
  await saveScreenshots(phone, 'findings-stage-3');
  await phone.pressControl('Options for Bearing, stage 3');
  await saveScreenshots(phone, 'findings-menu');
});

test('assessment states', async ({plant, openPhone}) => {
  const phone = await openPhone(plant.adminEmail);
  await saveScreenshots(phone, 'attention-no-readings');
  await saveBpfoReading(phone);
  await configureAssistant(plant, {bearing: null});
  await scrollToControl(phone, 'Run the assistant');
  await saveScreenshots(phone, 'findings-not-assessed');

  await phone.pressControl('Run the assistant');
  await phone.pressControl('2 checks not assessed');
  await scrollToControl(phone, 'Add bearing data');
  await saveScreenshots(phone, 'findings-skipped');

  await configureAssistant(plant);
  await phone.getControl('BPFO', 'checkbox').waitFor();
  await phone.pressControl('Run again');
  await phone.pressControl('Options for Bearing, stage 3');
  await phone.pressControl('Dismiss finding');
  await phone.pressControl('Dismissed (1)');
  await scrollToControl(phone, 'Restore');
  await saveScreenshots(phone, 'findings-dismissed');

  await phone.pressControl('Measure');
  await phone.pressControl('Capture');
  await phone.getControl('Save').waitFor();
  await scrollScreen(phone, 2000);
  await saveScreenshots(phone, 'findings-draft');
});
