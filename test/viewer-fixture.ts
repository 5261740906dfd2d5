import { createHash } from 'node:crypto';

import { fireEventAsync, screen } from '@testing-library/react-native';

import { openFiles } from './file-steps';
import { createSignedInPhone, TEST_EMAIL, type TestPhone } from './test-phone';

/** Adds a file to the root folder and serves its content, whole or by range. */
export function addServedFile(
  phone: TestPhone,
  name: string,
  content: Buffer | string,
  fields = {},
) {
  const bytes = Buffer.from(content);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const file = phone.server.addFile(TEST_EMAIL, {
    name,
    sha256,
    sizeBytes: bytes.length,
    ...fields,
  });
  phone.adapters.httpClient.interceptRequests(
    new RegExp(`${file.id}/content$`),
    async (request) => {
      const range = /bytes=(\d+)-(\d+)/.exec(request.headers.get('Range') ?? '');
      if (!range) return new Response(bytes);
      return new Response(bytes.subarray(Number(range[1]), Number(range[2]) + 1), { status: 206 });
    },
  );
  return file;
}

export async function openFile(phone: TestPhone, name: string) {
  await openFiles(phone);
  await pressRow(name);
}

export async function openNewFile(name: string, content = 'content', fields = {}) {
  const phone = await createSignedInPhone();
  const file = addServedFile(phone, name, content, fields);
  await openFile(phone, name);
  return { phone, file };
}

/** Takes the last match, because the Recent strip above the list repeats names. */
export async function pressRow(name: string) {
  const rows = await screen.findAllByRole('button', { name: new RegExp(`^${name}`) });
  await fireEventAsync.press(rows.at(-1));
}
