import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker } from '../../application/ports/PhotoPicker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.7,
  maxWidth: 1_600,
  maxHeight: 1_600,
  // The default on iOS is a page sheet, which also applies to the camera.
  presentationStyle: 'fullScreen',
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
} as const;

/** On iOS the picker reports a denied camera as a cancel. Android's camera intent needs no grant. */
async function isCameraDenied(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && (await isCameraDenied())) {
      return { status: 'denied' };
    }

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return { status: 'cancelled' };
    }

    const uri = assets?.[0]?.uri;
    if (!uri) {
      return { status: errorCode === 'permission' ? 'denied' : 'failed' };
    }
    return { status: 'picked', file: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },
};
