import { Lang, parse } from '@ast-grep/napi';

import { runCommand } from './commands';
import { listLocalModules, listNativeSources, readProjectFile } from './project-files';

const PLATFORMS = [
  { platform: 'apple', extension: '.swift' },
  { platform: 'android', extension: '.kt' },
];

const MODULE_IMPLEMENTATIONS = listLocalModules().flatMap((moduleName) => {
  const config = JSON.parse(readProjectFile(`modules/${moduleName}/expo-module.config.json`));
  return PLATFORMS.filter(({ platform }) => config.platforms.includes(platform)).map(
    (implementation) => ({ moduleName, ...implementation }),
  );
});

function readNativeSources(moduleName, extension) {
  return listNativeSources(extension, [`modules/${moduleName}`])
    .map(readProjectFile)
    .join('\n');
}

function findCaptures(source, pattern) {
  return [...source.matchAll(pattern)].map(([, capture]) => capture).sort();
}

function findMethodNames(typescriptSource) {
  const root = parse(Lang.TypeScript, typescriptSource).root();
  const methods = root.findAll({ rule: { kind: 'method_signature' } });
  return methods.map((method) => method.field('name').text()).sort();
}

it.each(PLATFORMS)('autolinks every module on $platform', ({ platform }) => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const expectedNames = MODULE_IMPLEMENTATIONS.filter((module) => module.platform === platform).map(
    (module) => module.moduleName,
  );

  const { modules } = JSON.parse(runCommand('npx', ['--no', '--', ...args]));

  const linkedNames = modules.map((module) => module.packageName);
  expect(linkedNames).toEqual(expect.arrayContaining(expectedNames));
});

describe.each(MODULE_IMPLEMENTATIONS)('$moduleName on $platform', ({ moduleName, extension }) => {
  const nativeSource = readNativeSources(moduleName, extension);
  const typescriptSource = readProjectFile(`modules/${moduleName}/${moduleName}.ts`);

  it('registers the name that TypeScript requires', () => {
    const [nativeName] = findCaptures(nativeSource, /\bName\("(\w+)"\)/g);

    expect(findCaptures(typescriptSource, /NativeModule<\w+>\('(\w+)'\)/g)).toEqual([nativeName]);
  });

  it('defines exactly the functions that TypeScript declares', () => {
    const nativeNames = findCaptures(nativeSource, /Function(?:<\w+>)?\("(\w+)"\)/g);

    expect(nativeNames).toEqual(findMethodNames(typescriptSource));
  });
});

it('device-media has the same record fields in Swift and Kotlin', () => {
  const fieldPattern = /@Field va[lr] (\w+)/g;

  const swiftFields = findCaptures(readNativeSources('device-media', '.swift'), fieldPattern);
  const kotlinFields = findCaptures(readNativeSources('device-media', '.kt'), fieldPattern);

  expect(swiftFields).toEqual(kotlinFields);
});
