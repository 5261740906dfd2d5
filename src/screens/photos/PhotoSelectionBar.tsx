import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelectionActions } from './use-selection-actions';
import { FloatingBar } from '../../components/FloatingBar';
import { type TileFilter, useSelectionFlagsQuery } from '../../state/photos';
import { useErrorToast } from '../common/use-error-toast';

const BUTTONS = [
  { name: 'share', icon: 'share-outline', requiredFlag: 'hasTiles' },
  { name: 'backUp', icon: 'cloud-upload-outline', requiredFlag: 'hasNotBackedUp' },
  { name: 'save', icon: 'download-outline', requiredFlag: 'hasCloudOnly' },
  { name: 'lock', icon: 'lock-closed-outline', requiredFlag: 'hasTiles' },
  { name: 'delete', icon: 'trash-outline', requiredFlag: 'hasCloud' },
] as const;

interface PhotoSelectionBarProps {
  filter: TileFilter;
  actions: SelectionActions;
}

export function PhotoSelectionBar({ filter, actions }: PhotoSelectionBarProps): ReactNode {
  const { t } = useTranslation('photos');
  const showError = useErrorToast();
  const { data: flags } = useSelectionFlagsQuery(filter);

  return (
    <FloatingBar
      actions={BUTTONS.map(({ name, icon, requiredFlag }) => ({
        icon,
        label: t(`actions.${name}`),
        isDestructive: name === 'delete',
        disabled: !flags?.[requiredFlag],
        onPress: () => void actions[name](filter).catch(showError),
      }))}
    />
  );
}
