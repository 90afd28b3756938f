import {postAction, restartAndOpenAction} from './support/actions';
import {expect, test} from './support/fixtures';
import {drawPhoto} from './support/photos';
import {dragFingers} from './support/touch';

async function dragLeft({page}) {
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, {steps: 10});
  await page.mouse.up();
}

const getPhotoBox = phone => phone.getControl('Photo 1', 'img').boundingBox();

test.beforeEach(async ({technician, plant}) => {
  const jpeg = await drawPhoto(technician, 'bearing');
  await postAction(plant, [jpeg, jpeg]);
  await restartAndOpenAction(technician);
  await technician.pressControl('Photo 1');
  await technician.getText('1 of 2').waitFor();
});

test('shows the next photo after a swipe', async ({technician}) => {
  await dragLeft(technician);

  await expect(technician.getText('2 of 2')).toBeVisible();
  await expect(technician.getControl('Photo 2', 'img')).toBeInViewport({
    ratio: 0.99,
  });
});

test('pans a zoomed photo and does not turn the page', async ({technician}) => {
  const {width} = technician.page.viewportSize();
  await technician.pressControl('Zoom in');
  await expect
    .poll(async () => (await getPhotoBox(technician)).width)
    .toBeCloseTo(width * 2.5);
  const {x: centredX} = await getPhotoBox(technician);

  await dragLeft(technician);

  await expect
    .poll(async () => (await getPhotoBox(technician)).x)
    .toBeLessThan(centredX);
  await expect(technician.getText('1 of 2')).toBeVisible();
});

test('returns to the action after the photo is removed', async ({
  technician,
}) => {
  await technician.pressControl('More options, Photo 1');
  await technician.pressControl('Remove');

  await technician.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Remove'})
    .click();

  await expect(technician.getText('1 of 10')).toBeVisible();
});

test('enlarges the photo with a pinch', async ({technician}) => {
  const {width} = await getPhotoBox(technician);

  await dragFingers(technician.getControl('Photo 1', 'img'), [
    {start: [-30, 0], end: [-120, 0]},
    {start: [30, 0], end: [120, 0]},
  ]);

  await expect
    .poll(async () => (await getPhotoBox(technician)).width)
    .toBeGreaterThan(1.5 * width);
});
