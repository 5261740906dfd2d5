import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';

interface TrashHeaderProps extends Pick<ComponentProps<typeof Header>, 'back' | 'title'> {
  hasItems: boolean;
  onSelect: () => void;
  onEmpty: () => void;
}

export function TrashHeader({
  hasItems,
  onSelect,
  onEmpty,
  ...headerProps
}: TrashHeaderProps): ReactNode {
  const { t } = useTranslation('files');
  if (!hasItems) return <Header {...headerProps} />;
  return (
    <Header
      {...headerProps}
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
