import { StoreError } from './store-error';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { createFakePurchase } from '../../../test/fakes/fake-billing';
import { dropRequest, respondWithError } from '../../../test/fakes/request-handlers';
import { createPlanFixture, RECEIPT_REQUEST } from '../../../test/plan-fixture';
import { TEST_EMAIL } from '../../../test/test-phone';
import { waitForState } from '../../../test/wait-for-state';
import { unwrapResponse } from '../../api/client';
import { NetworkError } from '../../api/errors';

let fixture;
let phone;
let billing;

beforeEach(async () => {
  fixture = await createPlanFixture();
  ({ phone, billing } = fixture);
});

const purchasePremium = () => phone.account.purchases.purchaseOffer('premium_200gb');
const fetchPlan = () => unwrapResponse(phone.account.api.GET('/plan'));
const waitForAcceptedReceipt = () =>
  waitForState(phone.account.purchases.store, ({ revision }) => revision > 0);

describe('purchaseOffer', () => {
  it('raises the quota', async () => {
    await purchasePremium();

    expect(await fetchPlan()).toMatchObject({ plan: 'premium', quotaBytes: 200e9 });
  });

  it('binds the purchase to the account', async () => {
    await purchasePremium();

    expect(await billing.restore()).toEqual([
      createFakePurchase('premium_200gb', phone.account.user.id),
    ]);
  });

  it('finishes a purchase that the server accepted', async () => {
    await purchasePremium();

    expect(await billing.listUnfinishedPurchases()).toEqual([]);
  });

  it('charges nothing while the server is unreachable', async () => {
    fixture.networkMonitor.setConnectionType('offline');

    await expect(purchasePremium()).rejects.toThrow(NetworkError);

    expect(await billing.restore()).toEqual([]);
  });

  it('keeps the quota when the store refuses', async () => {
    billing.setBehavior('declined');

    await expect(purchasePremium()).rejects.toThrow(StoreError);

    expect(await fetchPlan()).toMatchObject({ plan: 'free', quotaBytes: 2e9 });
  });

  it.each(['canceled', 'pending'])('sends no receipt for a %s purchase', async (status) => {
    billing.setBehavior(status);

    expect(await purchasePremium()).toBe(status);

    expect(fixture.httpClient.countRequests(RECEIPT_REQUEST)).toBe(0);
  });

  it('resumes a backup that the quota paused', async () => {
    const { backup } = phone.account;
    phone.server.setQuota(TEST_EMAIL, 1_000);
    fixture.mediaLibrary.addAsset({ sizeBytes: 5_000 });
    await backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
    phone.account.startForegroundTasks();
    await waitForState(backup.statusStore, ({ pauseReason }) => pauseReason === 'quota');

    await purchasePremium();
    await waitForState(backup.statusStore, ({ state }) => state === 'complete');

    expect(phone.server.listFiles(TEST_EMAIL)).toHaveLength(1);
  });

  it('retries a manual upload that the quota refused', async () => {
    const { uploadQueue } = phone.account;
    phone.server.setQuota(TEST_EMAIL, 0);
    await uploadQueue.enqueueFiles(fixture.filePicker.selectFiles([{ name: 'a.pdf' }]), null);
    await waitForState(uploadQueue.statusStore, ({ quotaFailureCount }) => quotaFailureCount === 1);

    await purchasePremium();
    await waitForState(uploadQueue.statusStore, ({ completedCount }) => completedCount === 1);

    expect(phone.server.listFiles(TEST_EMAIL)).toMatchObject([{ name: 'a.pdf' }]);
  });
});

describe('a receipt that did not reach the server', () => {
  beforeEach(async () => {
    fixture.handleReceipt = dropRequest;
    await purchasePremium();
  });

  it('leaves the purchase awaiting confirmation', () => {
    expect(phone.account.purchases.store.getState().pendingStep).toBe('confirmation');
  });

  it('is sent at the next launch', async () => {
    await phone.restartServices();
    fixture.handleReceipt = fixture.acceptReceipt;

    await phone.services.session.restoreSession();
    phone.account.startForegroundTasks();
    await waitForAcceptedReceipt();

    expect(await fetchPlan()).toMatchObject({ quotaBytes: 200e9 });
  });
});

describe('an unfinished purchase that the server rejects', () => {
  /** Queues `purchase` before a valid one, and waits until the valid one is accepted. */
  async function deliverRejectedPurchase(purchase, code) {
    fixture.handleReceipt = jest
      .fn(fixture.acceptReceipt)
      .mockImplementationOnce(respondWithError(422, code));
    billing.deliverPurchase(purchase);
    billing.deliverPurchase(createFakePurchase('premium_200gb', phone.account.user.id));
    phone.account.startForegroundTasks();
    await waitForAcceptedReceipt();
  }

  it('stays queued for the account that bought it', async () => {
    const purchase = createFakePurchase('premium_2tb', 'other-account');

    await deliverRejectedPurchase(purchase, 'receipt_of_other_account');

    expect(await billing.listUnfinishedPurchases()).toEqual([purchase]);
  });

  it('is finished once its period has ended', async () => {
    const purchase = {
      ...createFakePurchase('premium_2tb', phone.account.user.id),
      hasEnded: true,
    };

    await deliverRejectedPurchase(purchase, 'invalid_receipt');

    expect(await billing.listUnfinishedPurchases()).toEqual([]);
  });
});
