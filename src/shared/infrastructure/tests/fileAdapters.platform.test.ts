import { copyFile, downloadFile, exists } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { describeOnPlatform } from '../../../../dev/testing/describeOnPlatform';
import { nativeDocumentPicker } from '../device/nativeDocumentPicker';
import { nativeFileStore } from '../device/nativeFileStore';
import { nativePhotoPicker } from '../device/nativePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: {},
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

describe('nativePhotoPicker', () => {
  it.each([
    [{ assets: [{ uri: 'file:///a.jpg' }] }, 'picked'],
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' as const }, 'denied'],
    [{ errorCode: 'others' as const }, 'failed'],
    [{ assets: [] }, 'failed'],
  ])('maps the response %j to %s', async (response, expectedStatus) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect((await nativePhotoPicker.pickPhoto('library')).status).toBe(expectedStatus);
  });
});

describeOnPlatform('android', 'the camera', () => {
  it('opens without a permission request', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status: 'cancelled' });
    expect(request).not.toHaveBeenCalled();
  });
});

describeOnPlatform('ios', 'the camera', () => {
  it('reports a blocked permission without opening', async () => {
    jest.mocked(request).mockResolvedValue('blocked');

    expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('nativeDocumentPicker', () => {
  it('fills in a missing name and type', async () => {
    jest.mocked(pick).mockResolvedValue([{ uri: 'content://1', name: null, type: null } as never]);

    expect(await nativeDocumentPicker.pickDocument('any')).toEqual({
      status: 'picked',
      file: { uri: 'content://1', name: 'document', type: 'application/octet-stream' },
    });
  });

  it.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
  ])('maps the rejection %s to %s', async (code, expectedStatus) => {
    jest.mocked(pick).mockRejectedValue({ code });

    expect(await nativeDocumentPicker.pickDocument('pdf')).toEqual({ status: expectedStatus });
  });
});

describe('nativeFileStore', () => {
  it('copies a retained file to the documents directory and returns a key without a path', async () => {
    const file = { uri: 'file:///tmp/my%20photo.jpg', name: 'my photo.jpg', type: 'image/jpeg' };

    const key = await nativeFileStore.retainFile(file, 'a.jpg');

    expect(key).toBe('a.jpg');
    expect(copyFile).toHaveBeenCalledWith('/tmp/my photo.jpg', '/documents/retained/a.jpg');
  });

  it.each([
    [true, 'file:///documents/retained/a.jpg'],
    [false, undefined],
  ])('finds a retained file when exists resolves with %s', async (isPresent, expectedUri) => {
    jest.mocked(exists).mockResolvedValue(isPresent);

    expect((await nativeFileStore.findRetainedFile('a.jpg'))?.uri).toBe(expectedUri);
  });

  it('returns the status of a download that resolves with 401', async () => {
    jest.mocked(downloadFile).mockReturnValue({
      jobId: 1,
      promise: Promise.resolve({ jobId: 1, statusCode: 401, bytesWritten: 0 }),
    });

    const result = await nativeFileStore.downloadFile({
      url: '/files/1',
      headers: {},
      fileName: 'a.pdf',
    });

    expect(result).toEqual({ statusCode: 401, uri: 'file:///caches/downloads/a.pdf' });
  });

  it('rejects a download that iOS leaves pending to be resumed', async () => {
    jest.mocked(downloadFile).mockImplementation(({ resumable }) => {
      resumable?.({ jobId: 1 });
      return { jobId: 1, promise: new Promise(() => {}) };
    });

    const download = nativeFileStore.downloadFile({
      url: '/files/1',
      headers: {},
      fileName: 'a.pdf',
    });

    await expect(download).rejects.toThrow('a.pdf was interrupted');
  });
});
