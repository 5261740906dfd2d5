import type { TFunction } from 'i18next';

import { isInterruption, PhotoAccessError } from '../../services/save-to-phone/save-errors';
import { getTotalCount, type SaveStatus } from '../../services/save-to-phone/save-status';
import { getErrorMessage } from '../../state/error-messages';

export function describeSave(
  status: SaveStatus,
  t: TFunction<'saveToPhone'>,
): { title: string; message: string } {
  const { counts, pauseError, lastFailure } = status;
  if (counts.queued > 0) {
    if (pauseError) return { title: t('paused'), message: describePause(pauseError, t) };
    const totalCount = getTotalCount(status);
    const settledCount = totalCount - counts.queued;
    return { title: t('saving'), message: t('progress', { settledCount, totalCount }) };
  }

  const savedCount = counts.saved + counts.flattened;
  const details = [
    counts.already_on_phone > 0 && t('details.alreadyOnPhone', { count: counts.already_on_phone }),
    counts.flattened > 0 && t('details.flattened', { count: counts.flattened }),
  ];
  const buildMessage = (...sentences: (string | false)[]) =>
    [...sentences, ...details].filter(Boolean).join(' ');

  if (counts.failed > 0) {
    const savedNote = savedCount > 0 && t('details.saved', { count: savedCount });
    return {
      title: t('failed', { count: counts.failed }),
      message: buildMessage(getErrorMessage(lastFailure), savedNote),
    };
  }
  if (savedCount === 0) return { title: t('nothingNew'), message: buildMessage() };
  return {
    title: t('saved', { count: savedCount }),
    message: buildMessage(t('details.location', { count: savedCount })),
  };
}

function describePause(error: unknown, t: TFunction<'saveToPhone'>): string {
  if (error instanceof PhotoAccessError) return t('access.withdrawn');
  return isInterruption(error) ? t('interrupted') : getErrorMessage(error);
}
