import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SortSheet } from './SortSheet';
import { IconButton } from '../../components/IconButton';
import type { ViewPreferences } from '../../services/files/file-browser';
import { useViewPreferences } from '../../state/files';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

export function ViewButtons(): ReactNode {
  const { t } = useTranslation('files');
  const { fileBrowser } = useAccount();
  const { layout, sortOrder } = useViewPreferences();
  const showError = useErrorToast();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const otherLayout = layout === 'list' ? 'grid' : 'list';

  function updatePreferences(changes: Partial<ViewPreferences>) {
    fileBrowser.updatePreferences(changes).catch(showError);
  }

  return (
    <>
      <IconButton
        icon={`${otherLayout}-outline`}
        label={t(`layout.${otherLayout}`)}
        onPress={() => updatePreferences({ layout: otherLayout })}
      />
      <IconButton
        icon="swap-vertical-outline"
        label={t('sort.title')}
        onPress={() => setIsSortSheetVisible(true)}
      />
      <SortSheet
        value={sortOrder}
        isVisible={isSortSheetVisible}
        onChange={(value) => updatePreferences({ sortOrder: value })}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </>
  );
}
