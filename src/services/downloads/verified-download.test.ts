import { SEGMENT_SIZE_BYTES } from './segmented-download';
import { downloadVerifiedFile } from './verified-download';
import { createPatternSource } from '../../../test/fakes/byte-source';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { createTransferFixture } from '../../../test/transfer-fixture';
import { NetworkError } from '../../api/errors';

const FIRST_RANGE = `bytes=0-${SEGMENT_SIZE_BYTES - 1}`;
const SECOND_RANGE = `bytes=${SEGMENT_SIZE_BYTES}-${SEGMENT_SIZE_BYTES + 9}`;

let fixture;
let file;
let destinationUri;
let onProgress;
let firstProgressEvent;

beforeEach(async () => {
  fixture = await createTransferFixture();
  const content = createPatternSource('video', SEGMENT_SIZE_BYTES + 10);
  file = await fixture.addCloudFile({ content });
  destinationUri = `${fixture.fileSystem.documentDirectoryUri}video.mp4`;
  firstProgressEvent = new Promise((resolve) => (onProgress = jest.fn(resolve)));
});

function downloadFile() {
  return downloadVerifiedFile(
    { api: fixture.phone.account.api, fileSystem: fixture.fileSystem },
    { ...file, path: `/files/${file.id}/content`, destinationUri, onProgress },
  );
}

/** Holds the response to `range` until the other segment has arrived, then calls `onRelease`. */
function delayRange(range, onRelease = () => undefined) {
  fixture.beforeContentResponse = (request) =>
    request.headers.get('Range') === range && firstProgressEvent.then(onRelease);
}

it('assembles segments that arrive out of order', async () => {
  delayRange(FIRST_RANGE);

  await downloadFile();

  expect(await fixture.fileSystem.hashFile(destinationUri)).toMatchObject({ sha256: file.sha256 });
});

it('reports the progress of all segments together', async () => {
  delayRange(FIRST_RANGE);

  await downloadFile();

  expect(onProgress).toHaveBeenLastCalledWith(file.sizeBytes);
});

it('leaves no segment behind', async () => {
  await downloadFile();

  expect(fixture.listLocalCopies()).toEqual([destinationUri]);
});

it('keeps nothing of a segment that follows a failed one', async () => {
  delayRange(FIRST_RANGE, dropRequest);

  await expect(downloadFile()).rejects.toThrow(NetworkError);

  expect(fixture.listLocalCopies()).toEqual([]);
});

it('resumes after the last complete segment', async () => {
  delayRange(SECOND_RANGE, dropRequest);
  await expect(downloadFile()).rejects.toThrow(NetworkError);
  fixture.beforeContentResponse = () => undefined;

  await downloadFile();

  expect(fixture.requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE]);
});
