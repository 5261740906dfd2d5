import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { createImageTools } from './image-tools';

jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => new Uint8Array();
    delete = jest.fn();
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const { createThumbnail } = createImageTools();
const REQUEST = { fileUri: 'file:///cache/plaintext', format: 'image', maxSideLength: 100 };

let image;

/** As on iOS, the player gets its source only after `replaceAsync` has resolved. */
function createLatePlayer(frame) {
  let frames = [];
  let handleSourceChange;
  return {
    addListener: (_eventName, listener) => (handleSourceChange = listener),
    async replaceAsync(uri) {
      setImmediate(() => {
        frames = [frame];
        handleSourceChange({ source: { uri } });
      });
    },
    generateThumbnailsAsync: async () => frames,
    release: jest.fn(),
  };
}

beforeEach(() => {
  image = { saveAsync: jest.fn(async () => ({ uri: 'file:///cache/a.jpg' })), release: jest.fn() };
  const context = { resize: () => context, renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
});

it("reads a video's first frame once the player has the source", async () => {
  const frame = { requestedTime: 0 };
  jest.mocked(createVideoPlayer).mockReturnValue(createLatePlayer(frame));

  await createThumbnail({ ...REQUEST, format: 'video' });

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
});

it('releases the decoded image when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(createThumbnail(REQUEST)).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
});
