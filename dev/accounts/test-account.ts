import { type ApiClient, createApiClient, unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';
import type { Session } from '../../src/services/session/session-storage';
import { createByteSource, hashSource } from '../../test/fakes/byte-source';
import { createPortableFakes } from '../../test/fakes/create-portable-fakes';

/** Another device of a signed-in user, which arranges and inspects data through the API. */
export class TestAccount {
  readonly api: ApiClient;
  private readonly fakes = createPortableFakes({ platform: 'android', fetch });

  constructor(
    apiUrl: string,
    readonly session: Session,
  ) {
    this.api = createApiClient({
      baseUrl: apiUrl,
      httpClient: this.fakes.httpClient,
      getToken: () => session.token,
      onUnauthorized: () => undefined,
    });
  }

  get email(): string {
    return this.session.user.email;
  }

  createFolder(name: string, parentId?: string): Promise<Schemas['FileItemResponse']> {
    return unwrapResponse(this.api.POST('/files', { body: { kind: 'folder', name, parentId } }));
  }

  /** `content` must fit in one part (8 MiB). */
  async uploadFile(
    name: string,
    content: Uint8Array | string,
    parentId?: string,
  ): Promise<Schemas['FileItemResponse']> {
    const source = createByteSource(content);
    const digest = await hashSource(source);
    const fileUri = this.fakes.fileSystem.cacheDirectoryUri + digest.sha256;
    this.fakes.fileSystem.writeFile(fileUri, source);
    const metadata = JSON.stringify({ name, parentId, ...digest });
    const responseBody = await this.api.uploadFile({
      method: 'POST',
      path: '/uploads/direct',
      fileUri,
      multipart: { fileFieldName: 'file', fields: { metadata } },
    });
    return JSON.parse(responseBody).file;
  }

  /** Returns the first page. */
  async listFiles(parentId?: string): Promise<Schemas['FileItemResponse'][]> {
    const query = { parent: parentId };
    return (await unwrapResponse(this.api.GET('/files', { params: { query } }))).items;
  }
}
