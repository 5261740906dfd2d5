import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import type { SortOrder } from '../../services/files/sort-order';

const SORT_ORDERS: readonly SortOrder[] = [
  { sort: 'name', order: 'asc' },
  { sort: 'name', order: 'desc' },
  { sort: 'date', order: 'desc' },
  { sort: 'date', order: 'asc' },
  { sort: 'size', order: 'desc' },
  { sort: 'size', order: 'asc' },
];

interface SortSheetProps {
  value: SortOrder;
  isVisible: boolean;
  onChange: (sortOrder: SortOrder) => void;
  onClose: () => void;
}

export function SortSheet({ value, onChange, ...sheetProps }: SortSheetProps): ReactNode {
  const { t } = useTranslation('files');
  const actions = SORT_ORDERS.map(({ sort, order }) => ({
    label: t(`sort.${sort}.${order}`),
    isSelected: sort === value.sort && order === value.order,
    onPress: () => onChange({ sort, order }),
  }));
  return <ActionSheet {...sheetProps} title={t('sort.title')} actions={actions} />;
}
