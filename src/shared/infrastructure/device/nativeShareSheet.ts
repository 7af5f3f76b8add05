import Share from 'react-native-share';
import type { ShareSheet } from '../../application/ports/ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },
};
