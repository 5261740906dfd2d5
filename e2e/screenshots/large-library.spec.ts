import { confirmRemoval } from '../support/cleanup-steps';
import { dragScrubber, openPhotos } from '../support/photo-steps';
import { test } from '../support/screenshot-fixtures';

const REQUEST_DELAY_MS = 800;

test.beforeEach(async ({ phone }) => {
  test.slow();
  await phone.evaluate(({ cameraRoll }) => cameraRoll.addLargeLibrary());
  await phone.delayRequests(REQUEST_DELAY_MS);
});

test('a first backup and cleanup', async ({ phone, page, account, captureScreen }) => {
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await page.getByText('5,000 items', { exact: true }).waitFor({ timeout: 120_000 });
  await captureScreen('albums');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Turn on backup' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await page.getByText(/^4,9[0-8]\d left/).waitFor({ timeout: 120_000 });
  await captureScreen('home');

  await page.getByRole('button', { name: 'Pause backup' }).click();
  await page.getByRole('button', { name: /Backup paused/ }).click();
  await page.getByRole('button', { name: 'Show all' }).scrollIntoViewIfNeeded();
  await captureScreen('queue');

  await page.getByRole('button', { name: 'Back to Home' }).click();
  await page.getByRole('button', { name: /^This phone/ }).click();
  await page.getByRole('button', { name: /free up/i }).click();
  await page.getByRole('radio', { name: 'Backed up' }).click();
  await captureScreen('cleanup');

  await page.getByRole('button', { name: 'Older than 30 days' }).click();
  await captureScreen('age-filter');

  await page.getByRole('radio', { name: 'Any age' }).click();
  await confirmRemoval(page);
  await page.getByText(/ freed$/).waitFor({ timeout: 120_000 });
  await captureScreen('summary');
});

test('the date scrubber', async ({ signedInPhone: { page }, captureGesture }) => {
  await openPhotos(page);
  await page.getByText('5,000 on this phone').waitFor({ timeout: 120_000 });
  await captureGesture('scrubber', async () => {
    const releaseScrubber = await dragScrubber(page, 0.5);
    await page.waitForFunction(hasImageInViewport);
    return releaseScrubber;
  });
});

/** Runs in the page. After a jump, the grid shows empty cells until their page of tiles loads. */
function hasImageInViewport() {
  return [...document.images].some((image) => {
    const { top } = image.getBoundingClientRect();
    return top > 0 && top < innerHeight && image.checkVisibility({ opacityProperty: true });
  });
}
