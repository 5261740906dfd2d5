import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoriesGroup } from './CategoriesGroup';
import { PhoneStorageBar } from './PhoneStorageBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { formatBytes } from '../../lib/format-bytes';
import { useBackLink } from '../../navigation/use-back-link';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useSuggestionsQuery } from '../../state/cleanup';
import { useBreakdownQuery } from '../../state/phone-storage';
import { LoadErrorState } from '../common/LoadErrorState';
import { UsageFigures } from '../common/UsageFigures';
import { UsageSkeleton } from '../common/UsageSkeleton';

export function PhoneStorageScreen(): ReactNode {
  const { t } = useTranslation(['phoneStorage', 'cleanup']);
  const navigation = useMainNavigation();
  const backLink = useBackLink();
  const { data: suggestions } = useSuggestionsQuery(useIsFocused());
  const { data: breakdown, error, refetch } = useBreakdownQuery();
  const removableBytes = suggestions?.totalBytes;

  return (
    <GroupedScreen
      header={<Header back={backLink} title={t('title')} />}
      footer={
        <Button
          variant={error ? 'secondary' : 'primary'}
          label={
            removableBytes ? t('review', { size: formatBytes(removableBytes) }) : t('cleanup:title')
          }
          onPress={() =>
            navigation.navigate('Cleanup', { category: suggestions?.categories[0]?.category })
          }
        />
      }
    >
      {breakdown && (
        <>
          <Card>
            <UsageFigures {...breakdown} />
            <PhoneStorageBar breakdown={breakdown} size="large" />
          </Card>
          <CategoriesGroup breakdown={breakdown} />
        </>
      )}
      {!breakdown &&
        (error ? <LoadErrorState error={error} onRetry={refetch} /> : <UsageSkeleton />)}
    </GroupedScreen>
  );
}
