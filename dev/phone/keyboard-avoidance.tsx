import { useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  type KeyboardAvoidingViewProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { useKeyboardHeight } from './keyboard-store';

/** react-native-web's KeyboardAvoidingView is a plain View. This gives it `behavior="padding"`. */
export function simulateKeyboardAvoidance(): void {
  KeyboardAvoidingView.prototype.render = function renderWithPadding(this: KeyboardAvoidingView) {
    return <KeyboardPaddingView {...this.props} />;
  };
}

/** As in React Native, the view's frame is measured in its parent, not in the window. */
function KeyboardPaddingView({
  keyboardVerticalOffset = 0,
  style,
  ...props
}: KeyboardAvoidingViewProps) {
  const [frameBottom, setFrameBottom] = useState(0);
  const keyboardHeight = useKeyboardHeight();
  const keyboardTop = useWindowDimensions().height - keyboardHeight - keyboardVerticalOffset;
  const paddingBottom = keyboardHeight === 0 ? 0 : Math.max(frameBottom - keyboardTop, 0);

  // A native scroll view keeps its focused field visible when it shrinks.
  useEffect(() => {
    if (paddingBottom > 0) document.activeElement?.scrollIntoView({ block: 'nearest' });
  }, [paddingBottom]);

  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) => setFrameBottom(layout.y + layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
