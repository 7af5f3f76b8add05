import { Linking } from 'react-native';
import type { UrlOpener } from '../../application/ports/UrlOpener';

export const linkingUrlOpener: UrlOpener = {
  canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: () => Linking.openSettings(),
};
