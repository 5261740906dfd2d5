import type { components } from './schema';

/** The server's request and response models by name, as in `Schemas['FileItem']`. */
export type Schemas = components['schemas'];
