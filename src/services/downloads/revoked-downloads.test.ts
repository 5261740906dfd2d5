import { respondWithError } from '../../../test/fakes/request-handlers';
import { createTransferFixture } from '../../../test/transfer-fixture';
import { waitForState } from '../../../test/wait-for-state';

const ACCESS_CHECK_REQUEST = /^GET \/files\/[^/]+$/;

/** Resolves once the access check that runs at launch has reached the server. */
function launchAndCheckAccess({ httpClient, phone }) {
  return new Promise<void>((resolve) => {
    const handler = (request, forward) => forward(request).finally(resolve);
    httpClient.interceptRequests(ACCESS_CHECK_REQUEST, handler, 1);
    phone.account.startForegroundTasks();
  });
}

it.each(['shares_changed', 'ready'])('evicts a revoked download after %s', async (eventType) => {
  const fixture = await createTransferFixture();
  const { downloads } = fixture.phone.account;
  await downloads.fetchFile(await fixture.addCloudFile({ role: 'viewer' }));
  await launchAndCheckAccess(fixture);
  // Deleting the item would put it in the change feed, which never has another owner's items.
  fixture.httpClient.interceptRequests(ACCESS_CHECK_REQUEST, respondWithError(404, 'not_found'));
  const { revision } = downloads.store.getState();

  fixture.webSocketClient.emitEvent(eventType);
  await waitForState(downloads.store, (state) => state.revision > revision);

  expect(fixture.listLocalCopies()).toEqual([]);
});
