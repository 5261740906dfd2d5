import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './commands';
import { createTemporaryDirectory } from './project-files';

const outputDirectory = createTemporaryDirectory();

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function listBundledSources(platform) {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  return readOutputJson(`${bundlePath}.map`).sources;
}

beforeAll(() => {
  runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sources;

  beforeAll(() => {
    sources = listBundledSources(platform);
  });

  it('contains the native adapters', () => {
    expect(sources).toContain('/src/adapters/create-native-adapters.ts');
  });

  it('contains no development or test code', () => {
    const pattern = /^\/(benchmarks|dev|e2e|scripts|test)\/|\.test\.tsx?$/;

    expect(sources.filter((source) => pattern.test(source))).toEqual([]);
  });

  it('contains no react-native-web', () => {
    expect(sources.filter((source) => source.includes('/react-native-web/'))).toEqual([]);
  });
});

it('refuses to bundle a release with a clear-text server URL', () => {
  const environment = { EXPO_PUBLIC_API_URL: 'http://api.tuckaway.test' };
  const args = ['export', '--output-dir', path.join(outputDirectory, 'clear-text')];

  expect(() => runExpo(args, { environment })).toThrow('must use https in a release build');
});
