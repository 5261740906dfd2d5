import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoriesGroup } from './CategoriesGroup';
import { PhoneStorageBar } from './PhoneStorageBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { SettingsGroup } from '../../components/SettingsGroup';
import { CardSkeleton, ListSkeleton } from '../../components/Skeleton';
import { formatBytes } from '../../lib/format-bytes';
import { useBackLink } from '../../navigation/use-back-link';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useSuggestionsQuery } from '../../state/cleanup';
import { getErrorMessage } from '../../state/error-messages';
import { useBreakdownQuery } from '../../state/phone-storage';
import { UsageFigures } from '../common/UsageFigures';

export function PhoneStorageScreen(): ReactNode {
  const { t } = useTranslation(['phoneStorage', 'cleanup']);
  const navigation = useMainNavigation();
  const backLink = useBackLink();
  const { data: suggestions } = useSuggestionsQuery(useIsFocused());
  const removableBytes = suggestions?.totalBytes;

  return (
    <GroupedScreen
      header={<Header back={backLink} title={t('title')} />}
      footer={
        <Button
          label={
            removableBytes ? t('review', { size: formatBytes(removableBytes) }) : t('cleanup:title')
          }
          onPress={() =>
            navigation.navigate('Cleanup', { category: suggestions?.categories[0]?.category })
          }
        />
      }
    >
      <Breakdown />
    </GroupedScreen>
  );
}

function Breakdown(): ReactNode {
  const { data: breakdown, error, refetch } = useBreakdownQuery();

  if (!breakdown && error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  if (!breakdown) {
    return (
      <>
        <CardSkeleton />
        <SettingsGroup>
          <ListSkeleton rowCount={5} />
        </SettingsGroup>
      </>
    );
  }
  return (
    <>
      <Card>
        <UsageFigures {...breakdown} />
        <PhoneStorageBar breakdown={breakdown} size="large" />
      </Card>
      <CategoriesGroup breakdown={breakdown} />
    </>
  );
}
