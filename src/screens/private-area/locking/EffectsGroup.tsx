import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteRow } from './NoteRow';
import { SettingsGroup } from '../../../components/SettingsGroup';
import type { LockingReview } from '../../../services/private-area/locking-review';

export function EffectsGroup({
  review: { plan, memberEmails },
}: {
  review: LockingReview;
}): ReactNode {
  const { t } = useTranslation('privateArea', { keyPrefix: 'locking.effects' });
  return (
    <SettingsGroup label={t('label')}>
      <NoteRow icon="key-outline" title={t('encrypted')} note={t('encryptedNote')} />
      {plan.addedResourceCount > 0 && (
        <NoteRow
          icon="images-outline"
          title={t('resources', { count: plan.addedResourceCount })}
          note={t('resourcesNote')}
        />
      )}
      {memberEmails.length > 0 && (
        <NoteRow
          icon="people-outline"
          tone="danger"
          title={t('shares', { count: memberEmails.length })}
          note={memberEmails.join(', ')}
        />
      )}
      {plan.files.some(({ version }) => version > 1) && (
        <NoteRow icon="time-outline" tone="danger" title={t('versions')} note={t('versionsNote')} />
      )}
    </SettingsGroup>
  );
}
