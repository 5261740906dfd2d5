import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { useBackLink } from '../../navigation/use-back-link';
import { useServices } from '../../state/services-context';
import { InfoCard } from '../common/InfoCard';

const TOPICS = [
  { name: 'browse', icon: 'folder-open-outline' },
  { name: 'attach', icon: 'attach-outline' },
  { name: 'scope', icon: 'lock-closed-outline' },
] as const;

/** Explains the system file provider, which iOS hides until the user turns it on. */
export function OtherAppsScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'otherApps' });
  const { platform } = useServices().adapters.device;
  const backLink = useBackLink();
  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`${name}.title`)}
          message={t(`${name}.${platform}`)}
        />
      ))}
    </GroupedScreen>
  );
}
