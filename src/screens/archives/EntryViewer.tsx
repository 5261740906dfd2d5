import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ArchiveChild,
  createEntryItem,
  type EntryItem,
  isArchiveFile,
} from '../../services/archives/archive-listing';
import { canExtractEntry } from '../../services/archives/extract-entry';
import type { ArchiveFile } from '../../services/archives/read-archive';
import type { ByteReader } from '../../services/viewer/byte-reader';
import { sliceNearbyItems } from '../../services/viewer/viewer-item';
import { useServices } from '../../state/services-context';
import { useSendAction } from '../viewer/use-send-action';
import type { ViewerProps } from '../viewer/viewer-props';

/** The viewer is passed in because it shows archives, and importing it would form a cycle. */
export type RenderViewer = (props: ViewerProps<EntryItem>) => ReactNode;

interface EntryViewerProps {
  reader: ByteReader;
  initialFile: ArchiveFile;
  siblings: ArchiveChild[];
  parentName: string;
  onClose: () => void;
  renderViewer: RenderViewer;
  /** Entries may leave the app only if their archive may. */
  onOpenArchiveElsewhere?: () => void;
}

export function EntryViewer({
  reader,
  initialFile,
  siblings,
  parentName,
  onClose,
  renderViewer,
  onOpenArchiveElsewhere,
}: EntryViewerProps): ReactNode {
  const { fileSystem } = useServices().adapters;
  const [item, setItem] = useState(() => createEntryItem(initialFile, reader, fileSystem));
  const items = useMemo(
    () =>
      sliceNearbyItems(siblings, siblings.indexOf(initialFile))
        .filter(isArchiveFile)
        .map((file) => createEntryItem(file, reader, fileSystem)),
    [siblings, initialFile, reader, fileSystem],
  );
  const { action: sendAction } = useSendAction(item);
  const canSend = onOpenArchiveElsewhere !== undefined && canExtractEntry(item.entry);

  return (
    <View style={StyleSheet.absoluteFill}>
      {renderViewer({
        item,
        items,
        onItemChange: setItem,
        onClose,
        parentName,
        actions: canSend ? [sendAction] : [],
        onOpenElsewhere: canSend ? sendAction.onPress : onOpenArchiveElsewhere,
      })}
    </View>
  );
}
