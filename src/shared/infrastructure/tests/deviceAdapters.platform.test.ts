import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { createNetInfoMonitor } from '../device/createNetInfoMonitor';
import { keychainStorage } from '../device/keychainStorage';
import { linkingUrlOpener } from '../device/linkingUrlOpener';
import { nativeShareSheet } from '../device/nativeShareSheet';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('keychainStorage', () => {
  it('returns null for a missing entry', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    expect(await keychainStorage.getSecret('token')).toBeNull();
  });

  it('restricts an entry to this device after its first unlock', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue({ service: '', storage: '' as never });

    await keychainStorage.setSecret('token', 'value');

    expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'value', {
      service: 'com.nilayam.token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  it('rejects when the keychain stores nothing', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(keychainStorage.setSecret('token', 'value')).rejects.toThrow('did not store');
  });
});

describe('createNetInfoMonitor', () => {
  it('points the reachability check at the API', () => {
    createNetInfoMonitor('https://api.example.com');

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
    );
  });

  it('reads the state again on return to the foreground', () => {
    createNetInfoMonitor('https://api.example.com');
    const [, notifyListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    notifyListener('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
    const monitor = createNetInfoMonitor('https://api.example.com');
    const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    notifyListener({ isConnected } as NetInfoState);

    expect(monitor.isOnline()).toBe(expectedIsOnline);
  });
});

describe('nativeShareSheet', () => {
  it('does not treat a cancel as a failure', async () => {
    await nativeShareSheet.shareText('Hello');

    expect(Share.open).toHaveBeenCalledWith({ message: 'Hello', failOnCancel: false });
  });
});

describe('linkingUrlOpener', () => {
  it('resolves with false when no app handles the link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

    expect(await linkingUrlOpener.openUrl('upi://pay')).toBe(false);
  });
});
