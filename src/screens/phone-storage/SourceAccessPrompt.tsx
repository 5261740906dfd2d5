import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCES } from './category-appearance';
import { useAccessNames } from './use-access-names';
import { EmptyState } from '../../components/EmptyState';
import { ScrollArea } from '../../components/ScrollArea';
import type { StorageSource } from '../../interfaces/phone-storage';
import { useRequestSourceAccessMutation } from '../../state/phone-storage';
import { useErrorToast } from '../common/use-error-toast';

export function SourceAccessPrompt({ source }: { source: StorageSource }): ReactNode {
  const { t } = useTranslation('phoneStorage');
  const accessName = useAccessNames()[source];
  const requestAccess = useRequestSourceAccessMutation();
  const showError = useErrorToast();

  return (
    <ScrollArea>
      <EmptyState
        icon={CATEGORY_APPEARANCES[source].icon}
        title={t(`access.${accessName}.title`)}
        message={t(`access.${accessName}.message`)}
        action={{
          label: t(`access.${accessName}.action`),
          onPress: () => requestAccess.mutate(source, { onError: showError }),
        }}
      />
    </ScrollArea>
  );
}
