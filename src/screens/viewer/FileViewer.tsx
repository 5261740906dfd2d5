import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemInfoSheet } from './ItemInfoSheet';
import { MediaPager } from './MediaPager';
import { getPagerPosition, type PageDirection } from './pager-position';
import { useItemSummary } from './use-item-summary';
import { ViewerContext } from './viewer-context';
import type { ViewerProps } from './viewer-props';
import { ViewerActionBar } from './ViewerActionBar';
import { ViewerPage } from './ViewerPage';
import { ViewerTopBar } from './ViewerTopBar';
import { useBottomInset } from '../../components/use-bottom-inset';
import { type FileFormat } from '../../services/files/file-format';
import { getItemFormat, isPhotoOrVideo } from '../../services/viewer/item-format';
import { getContentKey, type ViewerItem } from '../../services/viewer/viewer-item';
import type { ColorName } from '../../theme/colors';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';

/** These formats are shown dark in either theme. */
const DARK_BACKGROUNDS: Partial<Record<FileFormat, ColorName>> = {
  image: 'mediaBackground',
  video: 'mediaBackground',
  audio: 'mediaBackground',
  pdf: 'documentBackground',
  office: 'documentBackground',
};

export function FileViewer<Item extends ViewerItem>({
  item,
  items,
  onItemChange,
  onClose,
  actions = [],
  subtitle,
  titleAccessory,
  onOpenMenu,
  onShowInfo,
  onOpenElsewhere,
  onReload,
}: ViewerProps<Item> & { onReload: () => void }): ReactNode {
  const { t } = useTranslation('viewer');
  const theme = useTheme();
  const isFocused = useIsFocused();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const topInset = useSafeAreaInsets().top + topBarHeight;
  const bottomInset = useBottomInset() + actionBarHeight;

  const summary = useItemSummary(item);
  const pagerPosition = useMemo(() => getPagerPosition(items, item.id), [items, item.id]);
  const { previousItem, nextItem } = pagerPosition;
  const format = getItemFormat(item);
  const darkBackground = DARK_BACKGROUNDS[format];
  const scheme = darkBackground ? 'dark' : theme.scheme;
  const backgroundColor = theme.colors[darkBackground ?? 'background'];
  const showInfo = onShowInfo ?? (() => setIsInfoVisible(true));
  const viewer = {
    topInset,
    bottomInset,
    areControlsVisible,
    toggleControls: () => setAreControlsVisible((wereVisible) => !wereVisible),
    reloadPage: onReload,
    openElsewhere: onOpenElsewhere,
  };

  function turnPage(direction: PageDirection) {
    const neighbor = direction === 'next' ? nextItem : previousItem;
    if (neighbor) onItemChange(neighbor);
  }

  return (
    <View onAccessibilityEscape={onClose} style={[styles.viewer, { backgroundColor }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <ThemeProvider preference={scheme}>
        <ViewerContext value={viewer}>
          {isPhotoOrVideo(item) ? (
            <MediaPager {...pagerPosition} item={item} onTurnPage={turnPage} onClose={onClose} />
          ) : (
            <ViewerPage key={`${getContentKey(item)}/${format}`} item={item} isActive />
          )}
          <ViewerTopBar
            title={item.name}
            subtitle={subtitle ?? summary}
            titleAccessory={titleAccessory}
            onTurnPage={previousItem || nextItem ? turnPage : undefined}
            onClose={onClose}
            onOpenMenu={onOpenMenu}
            onHeightChange={setTopBarHeight}
          />
          <ViewerActionBar
            actions={[
              ...actions,
              { icon: 'information-circle-outline', label: t('info'), onPress: showInfo },
            ]}
            onHeightChange={setActionBarHeight}
          />
        </ViewerContext>
      </ThemeProvider>
      <ItemInfoSheet
        item={item}
        isVisible={isInfoVisible}
        onClose={() => setIsInfoVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
});
