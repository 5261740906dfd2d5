import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useBackLink } from '../../navigation/use-back-link';
import { useAccount } from '../../state/services-context';

interface LockedFolderHeaderProps {
  title: string;
  onSelect?: () => void;
  onOpenMenu?: () => void;
}

export function LockedFolderHeader({
  title,
  onSelect,
  onOpenMenu,
}: LockedFolderHeaderProps): ReactNode {
  const { t } = useTranslation(['privateArea', 'files']);
  const backLink = useBackLink();
  const { privateArea } = useAccount();
  return (
    <Header
      back={backLink}
      title={title}
      subtitle={t('folder.subtitle')}
      actions={
        <>
          {onSelect && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('files:select')}
              onPress={onSelect}
            />
          )}
          <IconButton
            icon="lock-closed-outline"
            label={t('folder.lockNow')}
            onPress={() => void privateArea.lock()}
          />
          {onOpenMenu && (
            <IconButton icon="ellipsis-horizontal" label={t('folder.menu')} onPress={onOpenMenu} />
          )}
        </>
      }
    />
  );
}
