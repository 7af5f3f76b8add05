import { Platform } from 'react-native';

/** The Tailwind output that `setUpJestRun.js` compiled for the platform under test. */
export const NATIVE_CSS = Platform.select({
  android: process.env.ANDROID_CSS,
  ios: process.env.IOS_CSS,
})!;
