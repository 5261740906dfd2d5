import type { Schemas } from '../../api/types';
import { formatAge } from '../../lib/format-date';
import { i18n } from '../../locales/i18n';

type ActivityEntry = Schemas['ActivityEntry'];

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
  if (actorEmail === ownEmail) return i18n.t('sharing:you');
  return actorEmail ?? i18n.t('sharing:activity.deletedAccount');
}

function describeAction(entry: ActivityEntry, ownEmail: string): string {
  const { action, itemName: name, itemCount: count, memberEmail: email, previousName } = entry;
  if (email && (action === 'share' || action === 'allow_edit')) {
    const variant = email === ownEmail ? 'withYou' : 'withMember';
    return i18n.t(`sharing:activity.${variant}.${action}`, { name, email });
  }
  if (previousName && count === 1) {
    return i18n.t('sharing:activity.renamedFrom', { previousName, name });
  }
  return i18n.t(`sharing:activity.actions.${action}`, { name, count });
}

function describeTime({ at, eventCount, itemCount, itemName }: ActivityEntry): string {
  const age = formatAge(at);
  if (itemCount > 1) return i18n.t('sharing:activity.latestItem', { age, name: itemName });
  if (eventCount > 1) return i18n.t('sharing:activity.repeated', { age, count: eventCount });
  return age;
}
