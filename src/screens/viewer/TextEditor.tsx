import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, TextInput, View } from 'react-native';

import { useLeaveGuard } from './use-leave-guard';
import { hasErrorCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useBottomInset } from '../../components/use-bottom-inset';
import { useBackLink } from '../../navigation/use-back-link';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { getFileFormat } from '../../services/files/file-format';
import type { FileItem } from '../../services/files/file-item';
import type { TextFile } from '../../services/viewer/text-file';
import { getErrorMessage } from '../../state/error-messages';
import { useSaveTextMutation } from '../../state/text-editing';
import { createThemedStyles } from '../../theme/themed-styles';
import { useTheme } from '../../theme/ThemeProvider';
import { gutters, spacing } from '../../theme/tokens';
import { textVariants } from '../../theme/typography';
import { BANNER_STYLE } from '../common/banner-style';
import { usePlansAction } from '../common/use-plans-action';

export function TextEditor({
  file,
  savedContent,
}: {
  file: FileItem;
  savedContent: TextFile;
}): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const navigation = useMainNavigation();
  const backLink = useBackLink();
  const paddingBottom = useBottomInset();
  const showToast = useToast();
  const [text, setText] = useState(savedContent.text);
  const { mutate: saveContent, data: savedFile, error, isPending } = useSaveTextMutation(file);

  const hasUnsavedChanges = text !== savedContent.text && !savedFile;
  const isReplaced = savedFile?.id === file.id;
  const isProse = ['text', 'markdown'].includes(getFileFormat(file.name));
  const isOwnQuotaFull = file.role === 'owner' && hasErrorCode(error, 'quota_exceeded');
  const plansAction = usePlansAction();
  const leaveGuard = useLeaveGuard(hasUnsavedChanges);

  // An effect, because the guard has to be lifted before the screen can close.
  useEffect(() => {
    if (!isReplaced) return;
    showToast({ message: t('editor.saved') });
    navigation.goBack();
  }, [isReplaced, navigation, showToast, t]);

  const saveButton = (
    <Button
      label={t('common:save')}
      size="small"
      onPress={() => saveContent({ ...savedContent, text })}
      isLoading={isPending}
      disabled={!hasUnsavedChanges}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<Header back={backLink} title={file.name} actions={saveButton} />}>
        {error && (
          <View style={BANNER_STYLE}>
            <Banner
              tone="danger"
              title={t('editor.saveFailed')}
              message={getErrorMessage(error)}
              action={isOwnQuotaFull ? plansAction : undefined}
            />
          </View>
        )}
        <TextInput
          aria-label={t('editor.text')}
          multiline
          defaultValue={savedContent.text}
          onChangeText={setText}
          readOnly={isPending}
          autoCorrect={isProse}
          autoCapitalize={isProse ? 'sentences' : 'none'}
          keyboardAppearance={scheme}
          selectionColor={colors.accent}
          textAlignVertical="top"
          style={[
            styles.input,
            isProse ? textVariants.callout : textVariants.mono,
            { paddingBottom },
          ]}
        />
      </Screen>
      <Dialog
        isVisible={leaveGuard.isAsking}
        onClose={leaveGuard.cancelLeaving}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        cancelLabel={t('editor.keepEditing')}
        confirm={{
          label: t('editor.discard'),
          onPress: leaveGuard.confirmLeaving,
          isDestructive: true,
        }}
      />
      <Dialog
        isVisible={savedFile !== undefined && !isReplaced}
        onClose={backLink.onPress}
        title={t('editor.conflictTitle')}
        message={t('editor.conflictMessage', { name: savedFile?.name })}
        cancelLabel={t('common:done')}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  input: {
    flex: 1,
    paddingHorizontal: gutters.list,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    color: colors.textPrimary,
  },
}));
