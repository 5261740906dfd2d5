import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadingControls } from './FadingControls';
import { PageFailure } from './PageFailure';
import { PageProgress } from './PageProgress';
import { useViewer } from './viewer-context';
import type { Size } from './zoom-geometry';
import { ZoomableView } from './ZoomableView';
import { ProgressBar } from '../../components/ProgressBar';
import { ContentError } from '../../services/files/content-error';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { getErrorMessage } from '../../state/error-messages';
import { useAccount, useServices } from '../../state/services-context';
import { useFullImage } from '../../state/viewer-image';
import { RetryBanner } from '../common/RetryBanner';

/** Shows the thumbnail at once, and the full picture over it when that has loaded. */
export function ImagePage({ item, isActive }: { item: ViewerItem; isActive: boolean }): ReactNode {
  const { t } = useTranslation('viewer');
  const { ImageView } = useServices().adapters.mediaViews;
  const { bottomInset, toggleControls, reloadPage } = useViewer();
  const thumbnailSource = useAccount().contentLoader.getThumbnailSource(item);
  const { state, reportDecodeError } = useFullImage(item, isActive);
  const [pictureSize, setPictureSize] = useState<Size | null>(null);

  if (state.status === 'failed' && (!pictureSize || state.error instanceof ContentError)) {
    return <PageFailure error={state.error} />;
  }

  const progress = state.status === 'loading' ? state.loadedBytes / item.sizeBytes : 0;
  return (
    <>
      <ZoomableView label={item.name} pictureSize={pictureSize} onTap={toggleControls}>
        {thumbnailSource && <ImageView source={thumbnailSource} onLoad={setPictureSize} />}
        {state.status === 'ready' && (
          <View style={styles.oversampled}>
            <ImageView source={state.content} onLoad={setPictureSize} onError={reportDecodeError} />
          </View>
        )}
      </ZoomableView>
      {isActive && !pictureSize && <PageProgress progress={progress} />}
      <FadingControls style={{ bottom: bottomInset }}>
        {pictureSize && progress > 0 && (
          <ProgressBar progress={progress} label={t('opening')} size="small" />
        )}
        {state.status === 'failed' && (
          <RetryBanner
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('lowQuality')}
            message={getErrorMessage(state.error)}
            onRetry={reloadPage}
          />
        )}
      </FadingControls>
    </>
  );
}

const styles = StyleSheet.create({
  // A picture is decoded at the size of its view. This one is 2.5 times the screen, so it stays sharp
  // after a double tap, while a 200-megapixel photo still fits in memory.
  oversampled: {
    position: 'absolute',
    top: '-75%',
    left: '-75%',
    width: '250%',
    height: '250%',
    transform: [{ scale: 0.4 }],
  },
});
