import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArchiveRow } from './ArchiveRow';
import { EntryViewer, type RenderViewer } from './EntryViewer';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { useBottomInset } from '../../components/use-bottom-inset';
import {
  type ArchiveChild,
  isArchiveFile,
  listChildren,
} from '../../services/archives/archive-listing';
import type { ArchiveDirectory, ArchiveFile } from '../../services/archives/read-archive';
import type { ByteReader } from '../../services/viewer/byte-reader';
import { useHardwareBack } from '../common/use-hardware-back';

interface ArchiveBrowserProps {
  archiveName: string;
  reader: ByteReader;
  root: ArchiveDirectory;
  rootHeader: ReactNode;
  renderViewer: RenderViewer;
  onOpenArchiveElsewhere?: () => void;
}

export function ArchiveBrowser({
  archiveName,
  root,
  rootHeader,
  ...entryViewerProps
}: ArchiveBrowserProps): ReactNode {
  const { t } = useTranslation('viewer');
  const paddingBottom = useBottomInset();
  const [path, setPath] = useState<ArchiveDirectory[]>([]);
  const [openFile, setOpenFile] = useState<ArchiveFile | null>(null);
  const directory = path.at(-1) ?? root;
  const isRoot = directory === root;
  const children = useMemo(() => listChildren(directory), [directory]);

  const goBack = () => (openFile ? setOpenFile(null) : setPath(path.slice(0, -1)));
  const openChild = (child: ArchiveChild) =>
    isArchiveFile(child) ? setOpenFile(child) : setPath([...path, child]);
  useHardwareBack(openFile !== null || !isRoot, goBack);

  const backLink = { label: path.at(-2)?.name ?? archiveName, onPress: goBack };
  return (
    <>
      <View aria-hidden={openFile !== null} style={StyleSheet.absoluteFill}>
        <Screen header={isRoot ? rootHeader : <Header back={backLink} title={directory.name} />}>
          {children.length > 0 ? (
            <FlashList
              key={path.length}
              data={children}
              renderItem={({ item }) => <ArchiveRow child={item} onPress={() => openChild(item)} />}
              contentContainerStyle={{ paddingBottom }}
            />
          ) : (
            <ScrollArea>
              <EmptyState
                icon={isRoot ? 'archive-outline' : 'folder-open-outline'}
                title={t(isRoot ? 'archive.emptyArchive' : 'archive.emptyFolder')}
                message={t('archive.emptyMessage')}
              />
            </ScrollArea>
          )}
        </Screen>
      </View>
      {openFile && (
        <EntryViewer
          {...entryViewerProps}
          initialFile={openFile}
          siblings={children}
          parentName={isRoot ? archiveName : directory.name}
          onClose={goBack}
        />
      )}
    </>
  );
}
