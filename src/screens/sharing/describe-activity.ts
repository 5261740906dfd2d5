import { t } from 'i18next';

import type { Schemas } from '../../api/types';
import { formatAge } from '../../lib/format-date';

type ActivityEntry = Schemas['ActivityEntry'];

const ACCESS_ACTIONS = ['share', 'allow_edit', 'revoke_edit', 'unshare'] as const;

/** Splits an entry into who, what and when, as the account of `ownEmail` reads it. */
export function describeActivity(
  entry: ActivityEntry,
  ownEmail: string,
): { actor: string; action: string; time: string } {
  return {
    actor: describeActor(entry, ownEmail),
    action: describeAction(entry, ownEmail),
    time: describeTime(entry),
  };
}

function describeActor({ actorEmail }: ActivityEntry, ownEmail: string): string {
  if (actorEmail === ownEmail) return t('sharing:you');
  return actorEmail ?? t('sharing:activity.deletedAccount');
}

function describeAction(entry: ActivityEntry, ownEmail: string): string {
  const { action, itemName: name, itemCount: count, memberEmail: email, previousName } = entry;
  const accessAction = ACCESS_ACTIONS.find((candidate) => candidate === action);
  if (email && accessAction) {
    const variant = email === ownEmail ? 'withYou' : 'withMember';
    return t(`sharing:activity.${variant}.${accessAction}`, { name, email });
  }
  if (previousName && count === 1) {
    return t('sharing:activity.renamedFrom', { previousName, name });
  }
  return t(`sharing:activity.actions.${action}`, { name, count });
}

function describeTime({ at, eventCount, itemCount, itemName }: ActivityEntry): string {
  const age = formatAge(at);
  if (itemCount > 1) return t('sharing:activity.latestItem', { age, name: itemName });
  if (eventCount > 1) return t('sharing:activity.repeated', { age, count: eventCount });
  return age;
}
