import { listUpgrades } from './upgrades';
import { FakeBilling } from '../../../test/fakes/fake-billing';
import { PREMIUM_TIERS } from '../../../test/plan-fixture';

const FREE_PLAN = { premiumTiers: PREMIUM_TIERS, quotaBytes: 2e9, usedBytes: 1e9 };

let offers;

beforeAll(async () => {
  offers = await new FakeBilling().offers();
});

it('omits the tiers that add no space', () => {
  const upgrades = listUpgrades({ ...FREE_PLAN, quotaBytes: 200e9 }, offers, 0);

  expect(upgrades).toMatchObject([{ id: 'premium_2tb', displayPrice: '$9.99' }]);
});

it('omits a tier that the store does not sell', () => {
  expect(listUpgrades(FREE_PLAN, offers.slice(0, 1), 0)).toMatchObject([{ id: 'premium_200gb' }]);
});

it.each([
  { unstoredBytes: 1e9, expected: [] },
  { unstoredBytes: 199e9, expected: ['premium_200gb'] },
  { unstoredBytes: 200e9, expected: ['premium_2tb'] },
  { unstoredBytes: 2e12, expected: [] },
])('recommends $expected for $unstoredBytes more bytes', ({ unstoredBytes, expected }) => {
  const upgrades = listUpgrades(FREE_PLAN, offers, unstoredBytes);

  expect(upgrades.filter(({ isRecommended }) => isRecommended).map(({ id }) => id)).toEqual(
    expected,
  );
});
