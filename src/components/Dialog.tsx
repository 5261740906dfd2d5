import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay, type OverlayControlProps } from './Overlay';
import { Text } from './Text';
import { createThemedStyles, getFloatingStyle } from '../theme/themed-styles';
import { gutters, radii, sizes, spacing } from '../theme/tokens';

const PADDING = 20;

interface ConfirmAction extends Action {
  isDestructive?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

interface DialogProps extends OverlayControlProps {
  title: string;
  message?: string;
  confirm?: ConfirmAction;
  cancelLabel?: string;
  children?: ReactNode;
}

/** A tap outside only hides the keyboard, so that it cannot discard typed text. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel,
  children,
  ...overlayProps
}: DialogProps): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Overlay {...overlayProps} onBackdropPress={() => Keyboard.dismiss()}>
      <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
        <View style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollArea}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <ButtonRow style={styles.buttons}>
            <Button
              label={cancelLabel ?? (confirm ? t('cancel') : t('close'))}
              variant="secondary"
              onPress={overlayProps.onClose}
            />
            {confirm && (
              <Button {...confirm} variant={confirm.isDestructive ? 'danger' : 'primary'} />
            )}
          </ButtonRow>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: gutters.form,
    pointerEvents: 'box-none',
  },
  card: {
    ...getFloatingStyle(colors),
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    flexShrink: 1,
    borderRadius: radii.floating,
  },
  scrollArea: { flexGrow: 0 },
  content: { gap: spacing.md, padding: PADDING },
  buttons: { paddingHorizontal: PADDING, paddingBottom: PADDING },
}));
