import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SectionLabel } from '../../components/SectionLabel';
import { CardSkeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../state/error-messages';

/** Takes the place of a settings group whose `query` is loading or has failed. */
export function GroupPlaceholder({
  label,
  query,
}: {
  label: string;
  query: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation('common');
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      {query.isError ? (
        <Banner
          icon="cloud-offline-outline"
          message={getErrorMessage(query.error)}
          action={{ label: t('tryAgain'), onPress: () => void query.refetch() }}
        />
      ) : (
        <CardSkeleton />
      )}
    </View>
  );
}
