import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccessNames } from './use-access-names';
import { Button } from '../../components/Button';
import { useRequestSourceAccessMutation } from '../../state/phone-storage';
import { useErrorToast } from '../common/use-error-toast';

/** Shown only where the user picks the downloads directory. */
export function ChangeFolderButton(): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const accessName = useAccessNames().downloads;
  const requestAccess = useRequestSourceAccessMutation();
  const showError = useErrorToast();

  if (accessName !== 'folder') return null;
  return (
    <Button
      variant="text"
      size="small"
      label={t('changeFolder')}
      onPress={() => requestAccess.mutate('downloads', { onError: showError })}
    />
  );
}
