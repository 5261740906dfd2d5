import { sanitizeFileName, toLocalFileName } from './sanitize-name';

it.each(['a:b.pdf', '100% #1?.txt', '🎉.jpg', 'تقرير.pdf', `${'n'.repeat(251)}.txt`])(
  'round-trips %s through a file URI',
  (name) => {
    const { pathname } = new URL(`file:///downloads/${toLocalFileName(name)}`);

    expect(decodeURIComponent(pathname)).toBe(`/downloads/${name}`);
  },
);

it.each(['..', '../secret.txt', ''])('keeps "%s" inside its directory', (name) => {
  const { pathname } = new URL(`file:///downloads/${toLocalFileName(name)}`);

  expect(decodeURIComponent(pathname)).toMatch(/^\/downloads\/[^/]+$/);
});

it('keeps the extension when it truncates a name to 255 bytes', () => {
  expect(sanitizeFileName(`${'語'.repeat(100)}.pdf`)).toBe(`${'語'.repeat(83)}.pdf`);
});
