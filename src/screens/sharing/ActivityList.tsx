import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeActivity } from './describe-activity';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../state/services-context';
import { useActivityQuery } from '../../state/shares';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';

const ACTION_TILES: Record<Schemas['ActivityAction'], { icon: IconName; tone: Tone }> = {
  upload: { icon: 'cloud-upload-outline', tone: 'success' },
  create_folder: { icon: 'folder-outline', tone: 'success' },
  restore: { icon: 'arrow-undo-outline', tone: 'success' },
  rename: { icon: 'pencil-outline', tone: 'neutral' },
  move: { icon: 'folder-open-outline', tone: 'neutral' },
  edit: { icon: 'create-outline', tone: 'neutral' },
  view: { icon: 'eye-outline', tone: 'neutral' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  share: { icon: 'person-add-outline', tone: 'accent' },
  allow_edit: { icon: 'key-outline', tone: 'accent' },
  revoke_edit: { icon: 'key-outline', tone: 'neutral' },
  unshare: { icon: 'person-remove-outline', tone: 'danger' },
  leave: { icon: 'exit-outline', tone: 'neutral' },
};

export function ActivityList({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <PagedList
      query={useActivityQuery(itemId)}
      renderItem={({ item }) => <ActivityRow entry={item} />}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      }
    />
  );
}

function ActivityRow({ entry }: { entry: Schemas['ActivityEntry'] }): ReactNode {
  const { actor, action, time } = describeActivity(entry, useAccount().user.email);
  return (
    <Row>
      <IconTile {...ACTION_TILES[entry.action]} />
      <View accessible style={styles.text}>
        <Text>
          <Text variant="subheadStrong">{actor}</Text> {action}
        </Text>
        <Text variant="caption" color="textTertiary">
          {time}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
});
