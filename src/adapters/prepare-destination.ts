import { File } from 'expo-file-system';

/** Creates the missing parent directories of `fileUri`. */
export function prepareDestination(fileUri: string): File {
  const file = new File(fileUri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
