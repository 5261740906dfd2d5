import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import { SettingsGroup } from '../../components/SettingsGroup';
import { ListSkeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../state/error-messages';
import { RetryBanner } from '../common/RetryBanner';

/** Takes the place of a settings group whose `query` is loading or has failed. */
export function GroupPlaceholder({
  label,
  query,
}: {
  label: string;
  query: UseQueryResult;
}): ReactNode {
  if (query.isError) {
    return (
      <View>
        <SectionLabel>{label}</SectionLabel>
        <RetryBanner message={getErrorMessage(query.error)} onRetry={query.refetch} />
      </View>
    );
  }
  return (
    <SettingsGroup label={label}>
      <ListSkeleton rowCount={2} />
    </SettingsGroup>
  );
}
