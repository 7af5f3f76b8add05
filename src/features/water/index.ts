import { EditReadingScreen } from './screens/EditReadingScreen';
import { MyWaterScreen } from './screens/MyWaterScreen';
import { WaterBillingScreen } from './screens/WaterBillingScreen';
import { WaterBillScreen } from './screens/WaterBillScreen';
import { WaterBillsScreen } from './screens/WaterBillsScreen';
import { WaterPreviewScreen } from './screens/WaterPreviewScreen';

export const WATER_ADMIN_SCREENS = {
  WaterBilling: WaterBillingScreen,
  EditReading: EditReadingScreen,
  WaterPreview: WaterPreviewScreen,
  WaterBills: WaterBillsScreen,
  WaterBill: WaterBillScreen,
};
export const WATER_READ_SCREENS = { MyWater: MyWaterScreen };
