import { canEditText, decodeTextFile, encodeTextFile } from './text-file';

const SPELLINGS = ['é\nb\n', 'é\r\nb\r\n', 'é\rb\r', '\uFEFFé\r\nb\r\n'];
const TEXT_FILE = {
  kind: 'file',
  name: 'Notes.TXT',
  role: 'editor',
  sizeBytes: 10,
  trashedAt: null,
};

it.each(SPELLINGS)('decodes %j to the same text', (content) => {
  expect(decodeTextFile(Buffer.from(content)).text).toBe('é\nb\n');
});

it.each(SPELLINGS)('encodes %j back to the same bytes', (content) => {
  const bytes = encodeTextFile(decodeTextFile(Buffer.from(content)));

  expect(Buffer.from(bytes)).toEqual(Buffer.from(content));
});

it.each([
  ['Windows-1252', Buffer.from('café au lait', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFplain', 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('plain', 'utf16le')],
])('rejects %s', (_, bytes) => {
  expect(() => decodeTextFile(bytes)).toThrow('unsupported_encoding');
});

it('drops the character that a truncated preview splits', () => {
  const bytes = Buffer.from('café').subarray(0, -1);

  expect(decodeTextFile(bytes, { isTruncated: true }).text).toBe('caf');
});

it('lets an editor edit a text file', () => {
  expect(canEditText(TEXT_FILE)).toBe(true);
});

it.each([{ role: 'viewer' }, { name: 'Scan.pdf' }, { sizeBytes: 200_001 }, { kind: 'folder' }])(
  'does not offer to edit a file with %j',
  (fields) => {
    expect(canEditText({ ...TEXT_FILE, ...fields })).toBe(false);
  },
);
