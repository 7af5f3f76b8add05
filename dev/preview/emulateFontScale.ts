import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's components. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;

  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

/** Sets the variables that `preview.css` puts in place of the inline sizes, which React owns. */
function scaleText(root: HTMLElement, fontScale: number): void {
  for (const element of root.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const { style } = element;
    const multiplier = Math.min(fontScale, getMaxFontScale(element));
    const lineHeight = style.lineHeight ? `calc(${style.lineHeight} * ${multiplier})` : 'normal';
    style.setProperty('--scaled-font-size', `calc(${style.fontSize} * ${multiplier})`);
    style.setProperty('--scaled-line-height', lineHeight);
  }
}

/** Enlarges text as a phone's text size setting does, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const observer = new MutationObserver(() => {
    scaleText(document.body, fontScale);
    // Discards the mutations that `scaleText` made.
    observer.takeRecords();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
