import { expect, test } from './support/fixtures';
import {
  dragFingers,
  openFile,
  pausePlayback,
  pinchOpen,
  pressButton,
  pressRow,
  readSample,
} from './support/viewer-steps';
import { createZip } from '../test/factories/zip-archive';

async function getPictureWidth(page, name) {
  return (await page.getByRole('img', { name }).boundingBox()).width;
}

test('acceptance 7: a ZIP lists its three entries, and its image opens in the viewer', async ({
  signedInPhone: { page },
  account,
}) => {
  const content = readSample('Norway/Fjord.jpg');
  await account.uploadFile(
    'Trip.zip',
    createZip([{ name: 'Fjord.jpg', content }, { name: 'Notes.txt' }, { name: 'Budget.csv' }]),
  );

  await openFile(page, 'Trip.zip');
  await expect(page.getByRole('button', { name: /^(Budget.csv|Fjord.jpg|Notes.txt)/ })).toHaveCount(
    3,
  );
  await pressRow(page, 'Fjord.jpg');

  const picture = page.getByRole('img', { name: 'Fjord.jpg' }).locator('img');
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test.describe('a photo', () => {
  test.beforeEach(async ({ signedInPhone: { page }, account }) => {
    await account.uploadFile('Fjord.jpg', readSample('Norway/Fjord.jpg'));
    await account.uploadFile('Harbor.jpg', readSample('Norway/Harbor.jpg'));
    await openFile(page, 'Fjord.jpg');
    await page.getByRole('img', { name: 'Fjord.jpg' }).locator('img').first().waitFor();
  });

  test('gives way to the next one after a swipe', async ({ page }) => {
    await dragFingers(page, [
      [340, 420],
      [40, 420],
    ]);

    await expect(page.getByRole('heading', { name: 'Harbor.jpg' })).toBeVisible();
  });

  test('zooms with a pinch', async ({ page }) => {
    await pinchOpen(page);

    await expect.poll(() => getPictureWidth(page, 'Fjord.jpg')).toBeGreaterThan(600);
  });

  test('zooms 2.5 times with a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 420);

    await expect.poll(() => getPictureWidth(page, 'Fjord.jpg')).toBe(390 * 2.5);
  });

  test('pans instead of giving way while it is zoomed', async ({ page }) => {
    await page.mouse.dblclick(195, 420);
    await expect.poll(() => getPictureWidth(page, 'Fjord.jpg')).toBe(390 * 2.5);

    await dragFingers(page, [
      [340, 420],
      [40, 420],
    ]);

    const picture = page.getByRole('img', { name: 'Fjord.jpg' });
    await expect.poll(async () => (await picture.boundingBox()).x).toBeLessThan(-500);
    await expect(page.getByRole('heading', { name: 'Fjord.jpg' })).toBeVisible();
  });

  test('closes after a downward drag', async ({ page }) => {
    await dragFingers(page, [
      [195, 300],
      [195, 650],
    ]);

    await expect(page.getByRole('tab', { name: 'Files' })).toBeVisible();
  });
});

test('a video seeks with the scrubber', async ({ signedInPhone: { page }, account }) => {
  await account.uploadFile('Ferry.mp4', readSample('Norway/From the ferry.mp4'));
  await openFile(page, 'Ferry.mp4');
  await pausePlayback(page);

  await page.getByRole('slider', { name: 'Position' }).click();

  const getPlayedFraction = () =>
    page.locator('video').evaluate((video) => video.currentTime / video.duration);
  await expect.poll(getPlayedFraction).toBeCloseTo(0.5, 1);
});

test('a conversion saves its result beside the source after the screen is left', async ({
  signedInPhone: { page },
  account,
}) => {
  await account.uploadFile('Fjord.jpg', readSample('Norway/Fjord.jpg'));
  await openFile(page, 'Fjord.jpg');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Convert');

  await pressButton(page, 'Convert to PNG');
  await pressButton(page, 'Back to Preview');
  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: /^Fjord.png/ }).last()).toBeVisible();
});
