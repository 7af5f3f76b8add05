import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

configure({ asyncUtilTimeout: 15_000 });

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

  // Screens render with their real native styles.
  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS!, { inlineRem: 16 });
});
