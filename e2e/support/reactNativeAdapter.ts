/**
 * The `react-native` module of the test build: react-native-web, plus the font scale and `hitSlop`
 * that it ignores. JSX is avoided here, because NativeWind's JSX runtime imports this module.
 */
import { createElement } from 'react';
import * as Web from 'react-native-web';

export * from 'react-native-web';

type ScalableProps = Pick<Web.TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

const DEFAULT_FONT_SIZE = 14;
const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: ScalableProps) {
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = Web.StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier },
  ];
}

export function Text(props: Web.TextProps) {
  return createElement(Web.Text, { ...props, style: getScaledStyle(props) });
}

export function TextInput(props: Web.TextInputProps) {
  return createElement(Web.TextInput, { ...props, style: getScaledStyle(props) });
}

// Libraries read the focused input from this static property.
TextInput.State = Web.TextInput.State;

/** Records the size that `hitSlop` adds to the touch target, for `findLayoutFaults`. */
export function Pressable({ hitSlop, ...props }: Web.PressableProps) {
  const insets =
    typeof hitSlop === 'number'
      ? { top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop }
      : hitSlop;
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets ?? {};
  const webProps = { ...props, dataSet: { slopWidth: left + right, slopHeight: top + bottom } };
  return createElement(Web.Pressable, webProps);
}

export function useWindowDimensions() {
  return { ...Web.useWindowDimensions(), fontScale };
}
