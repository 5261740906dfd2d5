import { createByteSource, hashSource, readSource, sliceSource } from './fakes/byte-source';
import { createSignedInPhone, TEST_EMAIL } from './test-phone';
import { waitForState } from './wait-for-state';

const CONTENT_REQUEST = /^GET \/files\/.+\/content$/;

/** A signed-in phone whose in-memory server also serves the content of `addCloudFile`'s files. */
export async function createTransferFixture() {
  const phone = await createSignedInPhone();
  const { server, adapters } = phone;
  const contentByItemId = new Map();
  const requestedRanges = [];
  const getCloudItems = () => server.state.ensureAccount(TEST_EMAIL).items;

  async function storeContent({ id }, content) {
    const source = typeof content === 'string' ? createByteSource(content) : content;
    contentByItemId.set(id, source);
    return { ...Object.assign(getCloudItems().get(id), await hashSource(source)) };
  }

  const fixture = {
    ...adapters,
    phone,
    server,
    requestedRanges,
    /** Runs before each content response. A test replaces it to fail or delay a download. */
    beforeContentResponse: async (_request) => undefined,

    addCloudFolder: (name, parentId = null) => ({
      ...server.addFolder(TEST_EMAIL, { name, parentId }),
    }),

    addCloudFile({ name = 'notes.txt', content = `Content of ${name}`, ...fields } = {}) {
      return storeContent(server.addFile(TEST_EMAIL, { name, ...fields }), content);
    },

    setCloudContent({ id }, content) {
      getCloudItems().get(id).version++;
      return storeContent({ id }, content);
    },

    corruptCloudContent({ id, sizeBytes }) {
      contentByItemId.set(id, createByteSource('x'.repeat(sizeBytes)));
    },

    removeCloudItem: ({ id }) => getCloudItems().delete(id),

    listCloudPaths() {
      const getPath = ({ name, parentId }) =>
        parentId ? `${getPath(getCloudItems().get(parentId))}/${name}` : name;
      return [...getCloudItems().values()].map(getPath).sort();
    },

    listLocalCopies: () =>
      adapters.fileSystem.listFileUris(adapters.fileSystem.documentDirectoryUri),

    readText: (fileUri) => adapters.fileSystem.readText(fileUri),

    waitForUploads(predicate = (status) => status.queuedCount === 0) {
      return waitForState(phone.account.uploadQueue.statusStore, predicate);
    },

    relaunch: () => phone.relaunch(),
  };

  adapters.httpClient.interceptRequests(CONTENT_REQUEST, async (request) => {
    await fixture.beforeContentResponse(request);
    const content = contentByItemId.get(request.url.split('/').at(-2));
    const range = request.headers.get('Range');
    const [offset, lastIndex] = range.match(/\d+/g).map(Number);
    requestedRanges.push(range);
    const bytes = await readSource(
      sliceSource(content, { offset, length: lastIndex - offset + 1 }),
    );
    return new Response(bytes, { status: 206 });
  });
  return fixture;
}
