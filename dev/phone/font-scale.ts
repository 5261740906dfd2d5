import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The shape of a component that react-native-web defines with `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

export const fontScaleStore = createStore(() => ({ fontScale: 1 }));

/** react-native-web fixes the font scale at 1. This applies `fontScaleStore` as a phone would. */
export function simulateFontScale(): void {
  reportFontScale();
  scaleFont(Text as unknown as ForwardRefComponent);
  scaleFont(TextInput as unknown as ForwardRefComponent);
}

function reportFontScale(): void {
  const updateDimensions = () => Object.assign(Dimensions.get('window'), fontScaleStore.getState());
  updateDimensions();
  // This listener precedes the app's, and all receive the same object.
  Dimensions.addEventListener('change', updateDimensions);
  // Dimensions emits `change` only after a resize.
  fontScaleStore.subscribe(() => visualViewport?.dispatchEvent(new Event('resize')));
}

function scaleFont(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const { fontScale } = useStore(fontScaleStore);
    if (fontScale === 1 || props.allowFontScaling === false) return render(props, ref);
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}
