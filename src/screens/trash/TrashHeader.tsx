import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useBackLink } from '../../navigation/use-back-link';

interface TrashHeaderProps {
  hasItems: boolean;
  onSelect: () => void;
  onEmpty: () => void;
}

export function TrashHeader({ hasItems, onSelect, onEmpty }: TrashHeaderProps): ReactNode {
  const { t } = useTranslation('files');
  const backLink = useBackLink();
  if (!hasItems) return <Header back={backLink} title={t('trash.title')} />;
  return (
    <Header
      back={backLink}
      title={t('trash.title')}
      subtitle={t('trash.note')}
      actions={
        <>
          <Button
            label={t('trash.purge.allAction')}
            variant="dangerText"
            size="small"
            onPress={onEmpty}
          />
          <IconButton icon="checkmark-circle-outline" label={t('select')} onPress={onSelect} />
        </>
      }
    />
  );
}
