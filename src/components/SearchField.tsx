import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useFieldStyles } from './use-field-styles';
import { gutters, radii, spacing } from '../theme/tokens';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
  onCancel: () => void;
}

/** Takes the place of a screen's header while the user searches. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  onCancel,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation('common');
  const fieldStyles = useFieldStyles();
  return (
    <View style={styles.header}>
      <View style={[fieldStyles.frame, styles.capsule]}>
        <Icon name="search" size="sm" color="textTertiary" />
        <Input
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            color="textTertiary"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <Button label={t('cancel')} variant="text" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: gutters.list,
  },
  capsule: { flex: 1, paddingStart: spacing.md, borderRadius: radii.capsule },
});
