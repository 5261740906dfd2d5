import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveBrowser } from './ArchiveBrowser';
import type { RenderViewer } from './EntryViewer';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { ListSkeleton } from '../../components/Skeleton';
import { readArchive } from '../../services/archives/read-archive';
import { useViewerContent } from '../../state/viewer-content';
import { ContentFailureState } from '../viewer/ContentFailureState';
import { useItemSummary } from '../viewer/use-item-summary';
import type { ViewerProps } from '../viewer/viewer-props';

interface ArchiveViewerProps extends Pick<
  ViewerProps,
  | 'item'
  | 'subtitle'
  | 'titleAccessory'
  | 'parentName'
  | 'onClose'
  | 'onOpenMenu'
  | 'onOpenElsewhere'
> {
  onReload: () => void;
  renderViewer: RenderViewer;
}

export function ArchiveViewer({
  item,
  subtitle,
  titleAccessory,
  parentName,
  onClose,
  onOpenMenu,
  onOpenElsewhere,
  onReload,
  renderViewer,
}: ArchiveViewerProps): ReactNode {
  const { t } = useTranslation('viewer');
  const summary = useItemSummary(item);
  const state = useViewerContent(async (loader, options) => {
    const reader = await loader.openReader(item, options);
    return { reader, root: await readArchive(reader, options.signal) };
  });

  const header = (
    <Header
      back={{ label: parentName, onPress: onClose }}
      title={item.name}
      subtitle={subtitle ?? summary}
      actions={
        <>
          {titleAccessory}
          {onOpenMenu && (
            <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={onOpenMenu} />
          )}
        </>
      }
    />
  );

  if (state.status === 'ready') {
    return (
      <ArchiveBrowser
        {...state.content}
        archiveName={item.name}
        rootHeader={header}
        renderViewer={renderViewer}
        onOpenArchiveElsewhere={onOpenElsewhere}
      />
    );
  }
  return (
    <Screen header={header}>
      {state.status === 'loading' ? (
        <ListSkeleton />
      ) : (
        <ScrollArea>
          <ContentFailureState
            error={state.error}
            onRetry={onReload}
            onOpenElsewhere={onOpenElsewhere}
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
