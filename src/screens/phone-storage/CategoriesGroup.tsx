import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCES } from './category-appearance';
import { useAccessNames } from './use-access-names';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type {
  CategoryUsage,
  StorageBreakdown,
} from '../../services/phone-storage/storage-breakdown';
import { useMediaPermission } from '../../state/library';

export function CategoriesGroup({ breakdown }: { breakdown: StorageBreakdown }): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const isLimited = useMediaPermission()?.access === 'limited';
  const { categories, remainder } = breakdown;
  const notes = [isLimited && t('limitedNote'), remainder.kind === 'hidden' && t('hiddenNote')];

  return (
    <SettingsGroup note={notes.filter(Boolean).join(' ')}>
      {categories.map((usage) => (
        <CategoryRow key={usage.category} {...usage} />
      ))}
      <ListRow
        leading={<IconTile {...CATEGORY_APPEARANCES.remainder} />}
        title={t(`remainder.${remainder.kind}.name`)}
        subtitle={t(`remainder.${remainder.kind}.detail`)}
        value={formatBytes(remainder.sizeBytes)}
      />
    </SettingsGroup>
  );
}

function CategoryRow({ category, totals }: CategoryUsage): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const navigation = useMainNavigation();
  const accessNames = { ...useAccessNames(), photos: 'library', videos: 'library' } as const;

  return (
    <ListRow
      leading={<IconTile {...CATEGORY_APPEARANCES[category]} />}
      title={t(`categories.${category}.name`)}
      subtitle={
        totals
          ? t(`categories.${category}.count`, { count: totals.itemCount })
          : t(`access.${accessNames[category]}.hint`)
      }
      value={totals ? formatBytes(totals.sizeBytes) : undefined}
      indicators={
        !totals && (
          <Text variant="subheadStrong" color="accentText">
            {t('allow')}
          </Text>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('PhoneStorageCategory', { category })}
    />
  );
}
