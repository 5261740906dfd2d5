import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from './use-is-narrow-window';
import { ActionSheet } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { gutters, sizes, spacing } from '../../theme/tokens';

const CURRENT_NAME_MIN_WIDTH = 64;

export interface FolderReference {
  /** Null for the root. */
  id: string | null;
  name: string;
}

interface BreadcrumbProps {
  /** Outermost first. */
  ancestors: readonly FolderReference[];
  currentName: string;
  onSelect: (ancestorIndex: number) => void;
  trailing?: ReactNode;
}

/** Shows the root, the parent if it fits, and the current folder. Other levels are in a menu. */
export function Breadcrumb({
  ancestors,
  currentName,
  onSelect,
  trailing,
}: BreadcrumbProps): ReactNode {
  const { t } = useTranslation('files');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const links = ancestors.map(({ name }, index) => ({
    label: name,
    accessibilityLabel: name,
    onPress: () => onSelect(index),
  }));
  const hiddenLinks = useIsNarrowWindow() ? links.slice(1) : links.slice(1, -1);
  const menuLink = {
    label: '…',
    accessibilityLabel: t('hiddenFolders'),
    onPress: () => setIsMenuVisible(true),
  };
  const visibleLinks =
    hiddenLinks.length > 0
      ? [...links.slice(0, 1), menuLink, ...links.slice(1 + hiddenLinks.length)]
      : links;

  return (
    <View style={styles.bar}>
      {visibleLinks.map(({ label, accessibilityLabel, onPress }, index) => (
        <Fragment key={index}>
          <Touchable
            role="link"
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={[styles.link, index > 0 && styles.shrinkable]}
          >
            <Text variant="captionMedium" color="accentText" numberOfLines={1} align="center">
              {label}
            </Text>
          </Touchable>
          <Icon name="chevron-forward" size="xs" color="textTertiary" />
        </Fragment>
      ))}
      <Text variant="captionMedium" color="textSecondary" numberOfLines={1} style={styles.current}>
        {currentName}
      </Text>
      {trailing}
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('goToFolder')}
        actions={hiddenLinks.map((link) => ({ ...link, icon: 'folder-outline' }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: gutters.list - spacing.sm,
    paddingEnd: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  link: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  current: { flex: 1, minWidth: CURRENT_NAME_MIN_WIDTH, paddingHorizontal: spacing.sm },
});
