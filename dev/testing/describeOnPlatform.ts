import { Platform } from 'react-native';

/** Defines a group of a `*.platform.test.ts` file in one platform's Jest project only. */
export function describeOnPlatform(
  platform: 'android' | 'ios',
  title: string,
  defineTests: () => void,
) {
  if (Platform.OS === platform) {
    describe(title, defineTests);
  }
}
