import { createHash, randomBytes } from 'node:crypto';
import { appendFileSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './commands';
import { createTemporaryDirectory } from './project-files';

const KOTLIN_SOURCES = [
  'modules/device-media/android/src/main/java/app/tuckaway/devicemedia/Streams.kt',
  'scripts/phone-build/kotlin/StreamsCommand.kt',
];
const HEAP_SIZE_BYTES = 16 * 1024 * 1024;

const directory = createTemporaryDirectory();
const jarPath = path.join(directory, 'streams.jar');
const sourcePath = path.join(directory, 'source');

function runStreamsCommand(...args) {
  return runCommand('java', [`-Xmx${HEAP_SIZE_BYTES}`, '-jar', jarPath, ...args.map(String)]);
}

function copyRange({
  offset,
  length,
  destinationPath = path.join(directory, 'part'),
  append = false,
}) {
  runStreamsCommand('copy', sourcePath, offset, length, destinationPath, append);
  return readFileSync(destinationPath);
}

function computeSha256(content) {
  return createHash('sha256').update(content).digest('hex');
}

beforeAll(() => {
  runCommand('kotlinc', [...KOTLIN_SOURCES, '-Werror', '-include-runtime', '-d', jarPath]);
});

afterAll(() => rmSync(directory, { recursive: true, force: true }));

describe('hashStream', () => {
  it.each([
    ['an empty file', 0],
    ['a file smaller than a chunk', 1000],
    ['a file larger than the heap', 4 * HEAP_SIZE_BYTES + 1],
  ])('returns the SHA-256 and size of %s', (_description, sizeBytes) => {
    const content = randomBytes(sizeBytes);
    writeFileSync(sourcePath, content);

    expect(runStreamsCommand('hash', sourcePath)).toBe(`${computeSha256(content)} ${sizeBytes}`);
  });
});

describe('copyRange', () => {
  it('copies a range that spans several chunks', () => {
    const content = randomBytes(1_000_000);
    writeFileSync(sourcePath, content);

    const part = copyRange({ offset: 1001, length: 700_000 });

    expect(computeSha256(part)).toBe(computeSha256(content.subarray(1001, 701_001)));
  });

  it('reads at an offset beyond 32 bits', () => {
    const offset = 5_000_000_000;
    writeFileSync(sourcePath, '');
    truncateSync(sourcePath, offset);
    appendFileSync(sourcePath, 'tail');

    expect(copyRange({ offset, length: 4 }).toString()).toBe('tail');
  });

  it('replaces a longer destination', () => {
    const destinationPath = path.join(directory, 'existing');
    writeFileSync(destinationPath, 'previous content');
    writeFileSync(sourcePath, 'new');

    expect(copyRange({ offset: 0, length: 3, destinationPath }).toString()).toBe('new');
  });

  it('appends to the destination', () => {
    const destinationPath = path.join(directory, 'existing');
    writeFileSync(destinationPath, 'ab');
    writeFileSync(sourcePath, 'cd');

    const content = copyRange({ offset: 0, length: 2, destinationPath, append: true });

    expect(content.toString()).toBe('abcd');
  });

  it('creates a missing destination when it appends', () => {
    const destinationPath = path.join(directory, 'batch/content');
    writeFileSync(sourcePath, 'ab');

    const content = copyRange({ offset: 0, length: 2, destinationPath, append: true });

    expect(content.toString()).toBe('ab');
  });

  it('creates missing parent directories', () => {
    const destinationPath = path.join(directory, 'staging/upload/1');
    writeFileSync(sourcePath, 'abc');

    expect(copyRange({ offset: 0, length: 3, destinationPath }).toString()).toBe('abc');
  });

  it('fails when the source ends before the range does', () => {
    writeFileSync(sourcePath, 'abc');

    expect(() => copyRange({ offset: 1, length: 5 })).toThrow('ended with 3 bytes');
  });
});
