import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { gutters, sizes, spacing } from '../theme/tokens';

interface BackLinkProps {
  /** The name of the previous screen. */
  label?: string;
  onPress: () => void;
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Makes this the header of a pushed screen: a back link above a smaller title. */
  back?: BackLinkProps;
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, actions }: HeaderProps): ReactNode {
  const heading = title ? (
    <Text
      role="heading"
      variant={back ? 'title2' : 'title1'}
      numberOfLines={2}
      style={styles.shrink}
    >
      {title}
    </Text>
  ) : null;

  return (
    <View style={[styles.header, !back && styles.rootHeader]}>
      <View style={styles.bar}>
        {back ? <BackLink {...back} /> : heading}
        <View style={styles.actions}>{actions}</View>
      </View>
      {back && heading}
      {subtitle ? (
        <Text variant="footnote" color="textTertiary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

function BackLink({ label, onPress }: BackLinkProps): ReactNode {
  const { t } = useTranslation('common');
  return (
    <Touchable
      aria-label={label ? t('backTo', { name: label }) : t('back')}
      onPress={onPress}
      style={styles.backLink}
    >
      <Icon name="chevron-back" color="accentText" />
      <Text variant="callout" color="accentText" numberOfLines={1} style={styles.shrink}>
        {label ?? t('back')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: gutters.list, paddingBottom: spacing.sm },
  rootHeader: { paddingTop: spacing.sm },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The negative margins align the glyphs, not their touch targets, with the gutter.
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.xs },
  backLink: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', marginStart: -spacing.xs },
  shrink: { flexShrink: 1 },
});
