import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryContent } from './CategoryContent';
import { CleanupNotice } from './CleanupNotice';
import { MinAgeControl, type MinAgeDays } from './MinAgeControl';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { DEFAULT_MIN_AGE_DAYS } from '../../services/cleanup/cleanup-service';
import {
  createInitialSelection,
  createSelection,
  type Selection,
  summarizeSelection,
} from '../../services/cleanup/selection';
import {
  CLEANUP_CATEGORIES,
  type CleanupCategory,
  useBackupCheck,
  useCandidateSource,
} from '../../state/cleanup';

export function CleanupScreen({ route }: MainScreenProps<'Cleanup'>): ReactNode {
  const { t } = useTranslation(['cleanup', 'common']);
  const backLink = useBackLink();
  const [category, setCategory] = useState(route.params?.category ?? 'duplicates');
  const [minAgeDays, setMinAgeDays] = useState<MinAgeDays>(DEFAULT_MIN_AGE_DAYS);
  const [selections, setSelections] = useState<Partial<Record<CleanupCategory, Selection>>>({});
  const source = useCandidateSource(category, minAgeDays);
  useBackupCheck();

  const page = source.query.data ?? { candidates: [], remainder: [] };
  const selection = selections[category] ?? createInitialSelection(category);
  const setSelection = (value: Selection) => setSelections({ ...selections, [category]: value });
  const hasSelection = summarizeSelection(selection, page).selectedCount > 0;
  const selectAllButton = page.candidates.length > 0 && (
    <Button
      variant="text"
      size="small"
      label={t(hasSelection ? 'common:selection.deselectAll' : 'common:selection.selectAll')}
      onPress={() => setSelection(createSelection(hasSelection ? 'none' : 'all'))}
    />
  );

  return (
    <Screen header={<Header back={backLink} title={t('title')} actions={selectAllButton} />}>
      <Chips
        options={CLEANUP_CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}.tab`),
        }))}
        value={category}
        onChange={setCategory}
      />
      <CleanupNotice />
      {category === 'backed_up' && <MinAgeControl value={minAgeDays} onChange={setMinAgeDays} />}
      <CategoryContent
        key={category}
        category={category}
        source={source}
        selection={selection}
        onSelectionChange={setSelection}
      />
    </Screen>
  );
}
