import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelectionActions } from './use-selection-actions';
import { FloatingBar } from '../../components/FloatingBar';
import { type TileFilter, useSelectionSummaryQuery } from '../../state/photos';
import { useErrorToast } from '../common/use-error-toast';

/** An action is enabled when the selection has at least one tile of `countName`. */
const BUTTONS = [
  { name: 'share', icon: 'share-outline', countName: 'tileCount' },
  { name: 'backUp', icon: 'cloud-upload-outline', countName: 'notBackedUpCount' },
  { name: 'save', icon: 'download-outline', countName: 'cloudOnlyCount' },
  { name: 'delete', icon: 'trash-outline', countName: 'cloudCount' },
] as const;

interface PhotoSelectionBarProps {
  filter: TileFilter;
  actions: SelectionActions;
}

export function PhotoSelectionBar({ filter, actions }: PhotoSelectionBarProps): ReactNode {
  const { t } = useTranslation('photos');
  const showError = useErrorToast();
  const { data: summary } = useSelectionSummaryQuery(filter);

  return (
    <FloatingBar
      actions={BUTTONS.map(({ name, icon, countName }) => ({
        icon,
        label: t(`actions.${name}`),
        isDestructive: name === 'delete',
        disabled: !summary?.[countName],
        onPress: () => void actions[name](filter).catch(showError),
      }))}
    />
  );
}
