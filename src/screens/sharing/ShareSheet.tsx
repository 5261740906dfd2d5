import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityList } from './ActivityList';
import type { Invitation } from './InvitationForm';
import { PeopleTab } from './PeopleTab';
import { Banner } from '../../components/Banner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import type { FileItem } from '../../services/files/file-item';
import { useIsOnline } from '../../state/device';
import { gutters, spacing } from '../../theme/tokens';
import { getSheetHeader } from '../files/sheet-header';

const TABS = ['people', 'activity'] as const;

interface ShareSheetProps {
  item: FileItem;
  isVisible: boolean;
  onClose: () => void;
}

export function ShareSheet({ item, isVisible, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<(typeof TABS)[number]>('people');
  // Held above the sheet's content, so that a typed address survives closing it or changing tabs.
  const invitationForm = useForm<Invitation>({ defaultValues: { email: '', role: 'viewer' } });

  return (
    <Sheet
      {...getSheetHeader([item])}
      height={item.role === 'owner' ? 'full' : 'tall'}
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setTab('people')}
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`sheet.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
            title={t('offline.title')}
            message={t('offline.message')}
          />
        )}
      </View>
      <View style={styles.tab}>
        {tab === 'people' ? (
          <PeopleTab item={item} invitationForm={invitationForm} />
        ) : (
          <ActivityList itemId={item.id} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: gutters.list, paddingBottom: spacing.md },
  tab: { flex: 1 },
});
