import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScrollArea } from '../../components/ScrollArea';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

export function PhotoAccessPrompt(): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const action = usePhotoAccessAction();
  return (
    <ScrollArea>
      <EmptyState
        icon="images"
        title={t('access.library.title')}
        message={t('access.library.message')}
        action={action}
      />
    </ScrollArea>
  );
}
