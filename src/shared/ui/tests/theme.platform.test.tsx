import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { View } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { NATIVE_CSS } from '../../../../dev/testing/nativeCss';

describe('native styles', () => {
  it.each([
    ['light', '#fafbfc'],
    ['dark', '#0f172a'],
  ] as const)('resolves bg-background in the %s scheme', (scheme, expectedColor) => {
    render(<View testID="view" className="bg-background" />);

    act(() => colorScheme.set(scheme));

    expect(screen.getByTestId('view')).toHaveStyle({ backgroundColor: expectedColor });
  });

  it('uses no class that lacks a native style', () => {
    const { rules = {} } = cssToReactNativeRuntime(NATIVE_CSS, { inlineRem: 16 });

    const unsupportedClasses = Object.keys(rules).filter(
      className => rules[className]?.warnings?.length,
    );

    expect(unsupportedClasses).toEqual([]);
  });
});
