import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { useBackLink } from '../../navigation/use-back-link';
import { InfoCard } from '../common/InfoCard';

const TOPICS = [
  { name: 'tracking', icon: 'eye-off-outline' },
  { name: 'server', icon: 'server-outline' },
  { name: 'locked', icon: 'lock-closed-outline' },
  { name: 'sharing', icon: 'people-outline' },
  { name: 'records', icon: 'person-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const backLink = useBackLink();
  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`${name}.title`)}
          message={t(`${name}.message`)}
        />
      ))}
    </GroupedScreen>
  );
}
