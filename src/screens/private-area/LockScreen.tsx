import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockPage } from './LockPage';
import { SetUpForm } from './SetUpForm';
import { UnlockForm } from './UnlockForm';
import { Spinner } from '../../components/Spinner';
import { usePrivateLockQuery } from '../../state/private-area';
import { QueryErrorState } from '../common/QueryErrorState';

export function LockScreen({ hasItemsToLock }: { hasItemsToLock: boolean }): ReactNode {
  const { data: lock, error, refetch } = usePrivateLockQuery();
  if (lock) return <UnlockForm resetAt={lock.resetAt} hasItemsToLock={hasItemsToLock} />;
  if (lock === null) return <SetUpForm />;
  return (
    <LockPage>
      <View style={styles.center}>
        {error ? <QueryErrorState error={error} refetch={refetch} /> : <Spinner />}
      </View>
    </LockPage>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
