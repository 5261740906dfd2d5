import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../components/action';
import { Button } from '../../components/Button';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import {
  useAlbumsQuery,
  useMediaPermission,
  useScanLibraryMutation,
  useScanState,
} from '../../state/library';
import { spacing } from '../../theme/tokens';

/** Says why there is no album to list, and what to do about it. */
export function AlbumsPlaceholder({ accessAction }: { accessAction?: Action }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const permission = useMediaPermission();
  const scanState = useScanState();
  const albumsQuery = useAlbumsQuery();
  const scanLibrary = useScanLibraryMutation();

  if (permission?.access === 'limited') {
    return <Explanation message={t('albums.limitedAccess')} action={accessAction} />;
  }
  if (permission && permission.access !== 'full') {
    return <Explanation message={t('albums.noAccess')} action={accessAction} />;
  }
  if (scanState === 'failed' || albumsQuery.isError) {
    const retryAction = { label: t('common:tryAgain'), onPress: () => scanLibrary.mutate() };
    return <Explanation message={t('albums.scanFailed')} action={retryAction} />;
  }
  if (scanState !== 'finished' || albumsQuery.isFetching) return <ListSkeleton rowCount={3} />;
  return <Explanation message={t('albums.empty')} />;
}

function Explanation({ message, action }: { message: string; action?: Action }): ReactNode {
  return (
    <View style={styles.explanation}>
      <Text color="textSecondary">{message}</Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.md, padding: spacing.lg },
});
