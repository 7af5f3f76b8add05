import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../application/ports/KeyValueStorage';

export const durableStorage: KeyValueStorage = createAsyncStorage('nilayam');
export const cacheStorage: KeyValueStorage = createAsyncStorage('nilayam-cache');
