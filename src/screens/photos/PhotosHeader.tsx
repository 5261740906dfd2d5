import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GridDensity } from './use-grid-density';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { SelectionHeader } from '../../components/SelectionHeader';
import { getNextColumnCount } from '../../services/photos/grid-layout';
import {
  countSelectedTiles,
  EMPTY_SELECTION,
  isMonthSelected,
  selectMonths,
  type TileSelection,
} from '../../services/photos/tile-selection';
import type { TimelineMonth } from '../../state/photos';

interface PhotosHeaderProps {
  months: readonly TimelineMonth[];
  density: GridDensity;
  selection: TileSelection | null;
  onSelectionChange: (selection: TileSelection | null) => void;
}

export function PhotosHeader({
  months,
  density,
  selection,
  onSelectionChange,
}: PhotosHeaderProps): ReactNode {
  const { t } = useTranslation('photos');

  if (selection) {
    const isAllSelected = months.every((section) => isMonthSelected(selection, section));
    return (
      <SelectionHeader
        count={countSelectedTiles(selection, months)}
        isAllSelected={isAllSelected}
        onCancel={() => onSelectionChange(null)}
        onToggleAll={() =>
          onSelectionChange(isAllSelected ? EMPTY_SELECTION : selectMonths(months))
        }
      />
    );
  }

  const actions = months.length > 0 && (
    <>
      <IconButton
        icon="checkmark-circle-outline"
        label={t('select')}
        onPress={() => onSelectionChange(EMPTY_SELECTION)}
      />
      <IconButton
        icon="grid-outline"
        label={t('changeGridSize')}
        onPress={() => density.setColumnCount(getNextColumnCount(density.columnCount))}
      />
    </>
  );
  return <Header title={t('title')} actions={actions} />;
}
