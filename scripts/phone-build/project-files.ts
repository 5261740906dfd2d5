import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const NATIVE_DIRECTORIES = ['modules', 'targets'];
const PREBUILD_INPUTS = [
  ...NATIVE_DIRECTORIES,
  'app.config.ts',
  'assets',
  'index.ts',
  'package.json',
  'plugins',
  'src',
];

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'tuckaway-phone-build-'));
}

export function copyPrebuildInputs(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(resolveProjectPath(input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(resolveProjectPath('node_modules'), path.join(outputDirectory, 'node_modules'));
}

export function listLocalModules(): string[] {
  return readdirSync(resolveProjectPath('modules')).filter((name) =>
    existsSync(resolveProjectPath(`modules/${name}/expo-module.config.json`)),
  );
}

/** Returns paths relative to the project, without the output of a Gradle build. */
export function listNativeSources(extension: string, directories = NATIVE_DIRECTORIES): string[] {
  return directories.flatMap((directory) =>
    readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith(extension) && !file.split(path.sep).includes('build'))
      .map((file) => path.join(directory, file)),
  );
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, relativePath);
}
