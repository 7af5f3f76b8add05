import { VendorsScreen } from './screens/VendorsScreen';

export const VENDOR_WRITE_SCREENS = {};
export const VENDOR_READ_SCREENS = { Vendors: VendorsScreen };
