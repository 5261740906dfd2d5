import { SystemFileProvider } from '../../modules/file-provider/file-provider';
import type { FileProvider } from '../interfaces/file-provider';

export function createFileProvider(): FileProvider {
  return SystemFileProvider;
}
