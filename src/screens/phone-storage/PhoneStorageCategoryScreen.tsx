import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetList } from './AssetList';
import { ChangeFolderButton } from './ChangeFolderButton';
import { SourceList } from './SourceList';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { formatBytes } from '../../lib/format-bytes';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { useBreakdownQuery } from '../../state/phone-storage';

export function PhoneStorageCategoryScreen({
  route,
}: MainScreenProps<'PhoneStorageCategory'>): ReactNode {
  const { category } = route.params;
  const { t } = useTranslation(['phoneStorage', 'cleanup']);
  const backLink = useBackLink();
  const totals = useBreakdownQuery().data?.categories.find(
    (usage) => usage.category === category,
  )?.totals;
  const subtitle = totals?.itemCount
    ? t('cleanup:summaryLine', {
        first: t(`categories.${category}.count`, { count: totals.itemCount }),
        second: formatBytes(totals.sizeBytes),
      })
    : undefined;

  return (
    <Screen
      header={
        <Header
          back={backLink}
          title={t(`categories.${category}.name`)}
          subtitle={subtitle}
          actions={category === 'downloads' && totals && <ChangeFolderButton />}
        />
      }
    >
      {category === 'photos' || category === 'videos' ? (
        <AssetList category={category} />
      ) : (
        <SourceList source={category} />
      )}
    </Screen>
  );
}
