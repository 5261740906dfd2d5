import { useStore } from 'zustand';

import type { FakeBilling } from '../../../test/fakes/fake-billing';
import { sendStoreNotification, type StoreEvent } from '../../accounts/store-notifications';
import type { Phone } from '../../phone/launch-phone';
import { ActionButton } from '../ActionButton';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';

export function StoreSection({ phone, billing }: { phone: Phone; billing: FakeBilling }) {
  const { behavior, currentPurchase, pendingPurchase } = useStore(billing.store);

  async function notifyServer(event: StoreEvent) {
    const account = phone.services.session.getAccount();
    if (!account || !currentPurchase) throw new Error('Sign in and buy a plan first');
    phone.adapters.device.setAppState('background');
    await sendStoreNotification(account.api, event, currentPurchase).finally(() =>
      phone.adapters.device.setAppState('active'),
    );
  }

  return (
    <Section title="App Store">
      <RadioGroup
        label="Next purchase"
        optionLabels={{
          purchased: 'Paid',
          pending: 'Pending',
          canceled: 'Canceled',
          declined: 'Declined',
          unreachable: 'Down',
        }}
        value={behavior}
        onChange={(value) => billing.setBehavior(value)}
      />
      {pendingPurchase && (
        <ActionButton label="Approve purchase" onClick={() => billing.approvePendingPurchase()} />
      )}
      <ActionButton label="Renew plan" onClick={() => notifyServer('renewed')} />
      <ActionButton label="Cancel plan" onClick={() => notifyServer('canceled')} />
      <ActionButton label="Refund plan" onClick={() => notifyServer('refunded')} />
    </Section>
  );
}
