import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversionJobRow } from './ConversionJobRow';
import { TargetFormatGroup } from './TargetFormatGroup';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { listTargetFormats } from '../../services/convert/target-formats';
import { createCloudItem } from '../../services/viewer/viewer-item';
import {
  isJobActive,
  useConversionJobsQuery,
  useConversionTargetsQuery,
  useStartConversionMutation,
} from '../../state/conversions';
import { useIsOnline } from '../../state/device';
import { sizes } from '../../theme/tokens';
import { QuotaBanner } from '../common/QuotaBanner';
import { useErrorToast } from '../common/use-error-toast';
import { FileThumbnail } from '../files/FileThumbnail';
import { useItemSummary } from '../viewer/use-item-summary';

export function ConvertScreen({ route }: MainScreenProps<'Convert'>): ReactNode {
  const { t } = useTranslation('convert');
  const { file } = route.params;
  const isOwner = file.role === 'owner';
  const backLink = useBackLink();
  const isOnline = useIsOnline();
  const summary = useItemSummary(createCloudItem(file));
  const targets = listTargetFormats(file, useConversionTargetsQuery().data);
  const jobs = useConversionJobsQuery(file.id).data ?? [];
  const startMutation = useStartConversionMutation(file.id);
  const showError = useErrorToast();
  const [chosenFormat, setChosenFormat] = useState<Schemas['TargetFormat']>();
  const format = chosenFormat ?? targets[0];
  const isConverting = jobs.some((job) => job.targetFormat === format && isJobActive(job));

  const startButton = format && (
    <Button
      label={t('start', { format: t(`formats.${format}.name`) })}
      onPress={() => startMutation.mutate(format, { onError: showError })}
      isLoading={startMutation.isPending}
      disabled={!isOnline || isConverting}
    />
  );

  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />} footer={startButton}>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('offlineTitle')}
          message={t('offlineMessage')}
        />
      )}
      {isOwner && <QuotaBanner />}
      <SettingsGroup note={jobs.some(isJobActive) ? t('runningNote') : undefined}>
        <ListRow
          leading={<FileThumbnail item={file} size={sizes.tile} />}
          title={file.name}
          subtitle={summary}
        />
        {jobs.map((job) => (
          <ConversionJobRow key={job.id} job={job} isOwner={isOwner} />
        ))}
      </SettingsGroup>
      <TargetFormatGroup formats={targets} selectedFormat={format} onSelect={setChosenFormat} />
    </GroupedScreen>
  );
}
