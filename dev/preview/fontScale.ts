import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { useDeviceConditions, type DeviceConditions } from './deviceConditions';

const LARGE_FONT_SCALE = 1.5;

interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function getFontScale({ hasLargeText }: DeviceConditions): number {
  return hasLargeText ? LARGE_FONT_SCALE : 1;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Stands in for the system's text size, which react-native-web lacks. Call it before rendering. */
export function installFontScale(): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(scaleTextProps(props, useDeviceConditions(getFontScale)), ref);
    };
  }

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = getFontScale(useDeviceConditions.getState());
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  useDeviceConditions.subscribe((conditions, previousConditions) => {
    if (conditions.hasLargeText === previousConditions.hasLargeText) return;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
