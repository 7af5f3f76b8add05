import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { NATIVE_CSS } from './nativeCss';

configure({ asyncUtilTimeout: 15_000 });

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The cache's garbage collection timers must not keep the test process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Responses come from a real server at any time, so updates outside `act` are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  // Without animation, a sheet has closed when `pressControl` resolves.
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);

  // Screens render with their real native styles.
  setupAllComponents();
  registerCSS(NATIVE_CSS, { inlineRem: 16 });
});
