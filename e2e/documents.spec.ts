import { getButton, openFiles } from './support/file-steps';
import { expect, test } from './support/fixtures';
import { getDocument, openFile, pinchOpen, pressButton } from './support/viewer-steps';
import { createDocx, createPdf } from '../test/factories/documents';

function skipOutsideLinux() {
  test.skip(process.platform !== 'linux', 'LibreOffice runs only under Landlock, a Linux feature');
}

test('a long PDF draws only the pages near the viewport', async ({
  signedInPhone: { page },
  account,
}) => {
  await account.uploadFile('Manual.pdf', createPdf({ pageCount: 300 }));
  await openFile(page, 'Manual.pdf');
  await expect(page.getByText('1 of 300')).toBeVisible();

  await getDocument(page)
    .locator('main')
    .evaluate((scroller) => scroller.scrollTo(0, scroller.scrollHeight));

  await expect(page.getByText('300 of 300')).toBeVisible();
  await expect(getDocument(page).getByText('Page 300')).toBeVisible();
  expect(await getDocument(page).locator('canvas').count()).toBeLessThan(6);
});

test('a pinch draws a PDF page again at a higher resolution', async ({
  signedInPhone: { page },
  account,
}) => {
  await account.uploadFile('Manual.pdf', createPdf());
  await openFile(page, 'Manual.pdf');
  const canvas = getDocument(page).locator('canvas').first();
  const getPixelWidth = async () => Number(await canvas.getAttribute('width'));
  const initialWidth = await getPixelWidth();

  await pinchOpen(page);

  await expect.poll(getPixelWidth).toBeGreaterThan(initialWidth * 1.5);
});

test('a locked PDF opens only with its password', async ({ signedInPhone: { page }, account }) => {
  await account.uploadFile('Payslip.pdf', createPdf({ password: 'sesame' }));
  await openFile(page, 'Payslip.pdf');

  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await pressButton(page, 'Open');
  await expect(page.getByText('That password isn’t right.')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill('sesame');
  await pressButton(page, 'Open');

  await expect(getDocument(page).getByText('Page 1')).toBeVisible();
});

test('a document that was opened offline loads when the phone reconnects', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await account.uploadFile('List.txt', 'Boots');
  await openFiles(page);
  await getButton(page, 'More for List.txt').waitFor();
  await phone.setConnectionType('offline');
  await openFile(page, 'List.txt');
  await page.getByRole('heading', { name: 'You’re offline' }).waitFor();

  await phone.setConnectionType('wifi');

  await expect(getDocument(page).getByText('Boots')).toBeVisible();
});

test('a Word document that was opened before opens offline', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  skipOutsideLinux();
  await account.uploadFile('Letter.docx', createDocx(['Dear Sam']));
  await openFile(page, 'Letter.docx');
  await getDocument(page).getByText('Dear Sam').waitFor();
  await pressButton(page, 'Close');

  await phone.setConnectionType('offline');
  await openFile(page, 'Letter.docx');

  await expect(getDocument(page).getByText('Dear Sam')).toBeVisible();
});

for (const [name, content, message] of [
  ['Truncated.pdf', createPdf().subarray(0, 60), 'This file is damaged'],
  ['Truncated.docx', createDocx(['Text']).subarray(0, 60), 'This file is damaged'],
  ['Mislabeled.pdf', 'plain text', 'This file isn’t what its name says'],
  ['Mislabeled.png', 'plain text', 'This file isn’t what its name says'],
  ['Latin-1.txt', Buffer.from('café au lait', 'latin1'), 'This text can’t be shown'],
]) {
  test(`${name} shows "${message}"`, async ({ signedInPhone: { page }, account }) => {
    if (String(name).endsWith('.docx')) skipOutsideLinux();
    await account.uploadFile(name, content);

    await openFile(page, name);

    await expect(page.getByRole('heading', { name: message })).toBeVisible();
  });
}

test.describe('a document with active content', () => {
  test.beforeEach(async ({ signedInPhone: { page }, account, stack }) => {
    const url = `${stack.apiUrl}/health`;
    await account.uploadFile(
      'Notes.md',
      `# Notes\n\n[link](${url}) ![picture](${url})\n\n<script>document.title = 'ran'</script><img src="data:," onerror="document.title = 'ran'"><iframe src="${url}"></iframe>`,
    );
    await openFile(page, 'Notes.md');
    await getDocument(page).getByRole('heading', { name: 'Notes' }).waitFor();
  });

  test('loses its scripts, links and remote pictures', async ({ page }) => {
    const article = getDocument(page).locator('article');

    await expect(article.locator('script, iframe, [onerror], [href], [src^="http"]')).toHaveCount(
      0,
    );
  });

  test('cannot run a script that the sanitizer missed', async ({ page }) => {
    const title = await getDocument(page)
      .locator('article')
      .evaluate((article) => {
        const script = document.createElement('script');
        script.textContent = "document.title = 'ran'";
        article.append(script);
        return document.title;
      });

    expect(title).toBe('');
  });

  test('cannot load a picture that the sanitizer missed', async ({ page, stack }) => {
    const violatedDirective = await getDocument(page)
      .locator('article')
      .evaluate(
        (article, url) =>
          new Promise((resolve) => {
            document.addEventListener('securitypolicyviolation', (event) =>
              resolve(event.effectiveDirective),
            );
            article.innerHTML = `<img src="${url}">`;
          }),
        `${stack.apiUrl}/health`,
      );

    expect(violatedDirective).toBe('img-src');
  });
});

test.describe('the text editor', () => {
  async function typeText(page, text) {
    await openFile(page, 'List.txt');
    await pressButton(page, 'Edit');
    await page.getByLabel('File contents').fill(text);
  }

  test('saves a new version, which the viewer then shows', async ({
    signedInPhone: { page },
    account,
  }) => {
    await account.uploadFile('List.txt', 'Boots');
    await typeText(page, 'Boots and a map');

    await pressButton(page, 'Save');

    await expect(getDocument(page).getByText('Boots and a map')).toBeVisible();
  });

  test('keeps both contents when two phones save from the same version', async ({
    signedInPhone: { page },
    account,
    openPhone,
  }) => {
    await account.uploadFile('List.txt', 'Boots');
    const { page: otherPage } = await openPhone(account);
    await typeText(page, 'Map');
    await typeText(otherPage, 'Compass');
    await pressButton(otherPage, 'Save');
    await getDocument(otherPage).getByText('Compass').waitFor();

    await pressButton(page, 'Save');

    await expect(page.getByText('Saved as a separate file')).toBeVisible();
    const sizes = (await account.listFiles()).map((file) => file.sizeBytes);
    expect(sizes.sort()).toEqual(['Map'.length, 'Compass'.length]);
  });
});
