import { VendorFormScreen } from './screens/VendorFormScreen';
import { VendorScreen } from './screens/VendorScreen';
import { VendorsScreen } from './screens/VendorsScreen';

export { VendorField } from './components/VendorField';

export const VENDOR_WRITE_SCREENS = { VendorForm: VendorFormScreen };
export const VENDOR_READ_SCREENS = { Vendors: VendorsScreen, Vendor: VendorScreen };
