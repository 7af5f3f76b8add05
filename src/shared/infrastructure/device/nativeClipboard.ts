import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../application/ports/Clipboard';

export const nativeClipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
