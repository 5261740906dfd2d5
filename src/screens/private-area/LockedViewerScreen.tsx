import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockedItemActions } from './use-locked-item-actions';
import type { PrivateScreenProps } from '../../navigation/private-routes';
import { useBackLink } from '../../navigation/use-back-link';
import { createLockedViewerItem } from '../../services/private-area/viewer-items';
import { useLockedFolderQuery } from '../../state/locked-items';
import { usePrivateContext } from '../../state/private-area';
import { Viewer } from '../viewer/Viewer';

export function LockedViewerScreen({
  navigation,
  route,
}: PrivateScreenProps<'LockedViewer'>): ReactNode {
  const { t } = useTranslation('privateArea');
  const backLink = useBackLink();
  const context = usePrivateContext();
  const { data: siblings } = useLockedFolderQuery(route.params.folderId);
  const [itemId, setItemId] = useState(route.params.itemId);
  const { showMenu, getMoveOutAction, overlays } = useLockedItemActions(siblings ?? []);
  const viewerItems = useMemo(
    () =>
      (siblings ?? [])
        .filter(({ kind }) => kind === 'file')
        .map((file) => createLockedViewerItem(context, file)),
    [context, siblings],
  );
  const lockedItem = siblings?.find(({ id }) => id === itemId);
  const viewerItem = viewerItems.find(({ id }) => id === itemId);

  const isRemoved = !lockedItem;
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return (
    <>
      {lockedItem && viewerItem && (
        <Viewer
          items={viewerItems}
          item={viewerItem}
          onItemChange={({ id }) => setItemId(id)}
          onClose={backLink.onPress}
          parentName={backLink.label}
          actions={[{ ...getMoveOutAction([lockedItem]), label: t('item.moveOutShort') }]}
          onOpenMenu={() => showMenu(lockedItem)}
        />
      )}
      {overlays}
    </>
  );
}
