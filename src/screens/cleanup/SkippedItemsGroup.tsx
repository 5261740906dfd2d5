import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from './ItemThumbnail';
import { REMEDIES, useRemedies } from './use-remedies';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import type { SkippedItem } from '../../services/cleanup/cleanup-result';

const PAGE_SIZE = 30;

export function SkippedItemsGroup({ skippedItems }: { skippedItems: SkippedItem[] }): ReactNode {
  const { t } = useTranslation('cleanup');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { statesById, applyRemedy } = useRemedies(skippedItems);

  function renderRemedy(skippedItem: SkippedItem): ReactNode {
    const { item, reason } = skippedItem;
    const remedy = REMEDIES[reason];
    if (!remedy) return null;
    if (statesById[item.id] === 'applied') {
      const backupLabel = t(item.kind === 'download' ? 'states.backed_up' : 'remedies.queued');
      return (
        <Badge
          tone="success"
          icon="checkmark"
          label={remedy === 'restore' ? t('remedies.restored') : backupLabel}
        />
      );
    }
    const label = t(`remedies.${remedy}`);
    return (
      <Button
        variant="text"
        size="small"
        label={label}
        accessibilityLabel={t('remedies.named', { remedy: label, name: item.name })}
        isLoading={statesById[item.id] === 'pending'}
        onPress={() => void applyRemedy(remedy, skippedItem)}
      />
    );
  }

  return (
    <SettingsGroup label={t('summary.kept', { count: skippedItems.length })}>
      {skippedItems.slice(0, visibleCount).map((skippedItem) => (
        <ListRow
          key={skippedItem.item.id}
          leading={<ItemThumbnail item={skippedItem.item} />}
          title={skippedItem.item.name}
          subtitle={t(`skipReasons.${skippedItem.reason}`)}
          trailing={renderRemedy(skippedItem)}
        />
      ))}
      {visibleCount < skippedItems.length && (
        <SettingsRow
          label={t('summary.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SettingsGroup>
  );
}
