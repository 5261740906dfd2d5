import { createHash } from 'node:crypto';

import { createZip } from './zip-archive';

const PDF_PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const PDF_OWNER_ENTRY = Buffer.alloc(32, 1);
const PDF_ID = Buffer.alloc(16, 2);

/** Page n reads "Page n". A password encrypts it with revision 2 of the standard security handler. */
export function createPdf({
  pageCount = 1,
  password,
}: { pageCount?: number; password?: string } = {}): Buffer {
  const key = password === undefined ? null : derivePdfKey(password);
  const pageIds = Array.from({ length: pageCount }, (_, index) => 4 + 2 * index);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageIds.map((id) => `${id} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageIds.flatMap((id, index) => {
      const content = Buffer.from(`BT /F1 32 Tf 60 740 Td (Page ${index + 1}) Tj ET`);
      const stream = key ? applyRc4(deriveObjectKey(key, id + 1), content) : content;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${id + 1} 0 R /Resources << /Font << /F1 3 0 R >> >> >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream.toString('latin1')}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R ${key ? formatEncryptionEntries(key) : ''} >>`;
  return Buffer.from(
    `${body}${table}trailer\n${trailer}\nstartxref\n${body.length}\n%%EOF`,
    'latin1',
  );
}

export function createDocx(paragraphs: string[]): Buffer {
  const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const content = `<w:document xmlns:w="${namespace}"><w:body>${body}</w:body></w:document>`;
  return createZip([{ name: 'word/document.xml', content }]);
}

/** Silence in 8-bit mono at 8 kHz. */
export function createWav(durationSeconds: number): Buffer {
  const header = Buffer.from(
    'RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data....',
  );
  const samples = Buffer.alloc(durationSeconds * 8000, 128);
  header.writeUInt32LE(samples.length + 36, 4);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

function derivePdfKey(password: string): Buffer {
  const paddedPassword = Buffer.concat([Buffer.from(password), PDF_PASSWORD_PADDING], 32);
  return hashMd5([paddedPassword, PDF_OWNER_ENTRY, Buffer.alloc(4, 0xff), PDF_ID]).subarray(0, 5);
}

function deriveObjectKey(key: Buffer, objectId: number): Buffer {
  return hashMd5([key, Buffer.of(objectId, objectId >> 8, 0, 0, 0)]).subarray(0, 10);
}

function formatEncryptionEntries(key: Buffer): string {
  const [owner, user, id] = [PDF_OWNER_ENTRY, applyRc4(key, PDF_PASSWORD_PADDING), PDF_ID].map(
    (bytes) => `<${bytes.toString('hex')}>`,
  );
  return `/Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O ${owner} /U ${user} >> /ID [${id} ${id}]`;
}

function hashMd5(parts: Buffer[]): Buffer {
  return createHash('md5').update(Buffer.concat(parts)).digest();
}

/** OpenSSL 3 no longer offers RC4. */
function applyRc4(key: Buffer, data: Buffer): Buffer {
  const state = Array.from({ length: 256 }, (_, index) => index);
  for (let i = 0, j = 0; i < 256; i += 1) {
    j = (j + state[i] + key[i % key.length]) % 256;
    [state[i], state[j]] = [state[j], state[i]];
  }
  const output = Buffer.from(data);
  for (let index = 0, j = 0; index < output.length; index += 1) {
    const i = (index + 1) % 256;
    j = (j + state[i]) % 256;
    [state[i], state[j]] = [state[j], state[i]];
    output[index] ^= state[(state[i] + state[j]) % 256];
  }
  return output;
}
