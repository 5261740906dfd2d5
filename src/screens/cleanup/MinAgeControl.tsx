import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { gutters, spacing } from '../../theme/tokens';

const MIN_AGES_DAYS = [0, 30, 90, 365] as const;

export type MinAgeDays = (typeof MIN_AGES_DAYS)[number];

interface MinAgeControlProps {
  value: MinAgeDays;
  onChange: (minAgeDays: MinAgeDays) => void;
}

export function MinAgeControl({ value, onChange }: MinAgeControlProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsChoosing(true)} style={styles.control}>
        <Icon name="calendar-outline" size="sm" color="accentText" />
        <Text variant="subheadStrong" color="accentText">
          {t(`minAge.${value}`)}
        </Text>
        <Icon name="chevron-down" size="sm" color="accentText" />
      </Touchable>
      <ActionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('minAge.title')}
        actions={MIN_AGES_DAYS.map((days) => ({
          label: t(`minAge.${days}`),
          isSelected: days === value,
          onPress: () => onChange(days),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: gutters.list,
  },
});
