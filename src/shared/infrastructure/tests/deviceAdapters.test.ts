import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { createNetInfoMonitor } from '../device/createNetInfoMonitor';
import { keychainStorage } from '../device/keychainStorage';
import { nativeShareSheet } from '../device/nativeShareSheet';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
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
