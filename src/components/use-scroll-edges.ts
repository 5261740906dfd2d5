import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

/** A scroll view that clips less than this clips only its padding. */
const MIN_CLIPPED_HEIGHT = spacing.md;

interface ScrollEdges {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  scrollProps: ScrollViewProps;
}

/** Reports the edges at which the scroll view that has `scrollProps` clips its content. */
export function useScrollEdges(): ScrollEdges {
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: Infinity });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    setHasContentAbove(offset > MIN_CLIPPED_HEIGHT);
    setHasContentBelow(contentHeight - viewportHeight - offset > MIN_CLIPPED_HEIGHT);
  }

  return {
    hasContentAbove,
    hasContentBelow,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
