import { WaterBillingScreen } from './screens/WaterBillingScreen';
import { MyWaterScreen } from './screens/MyWaterScreen';

export const WATER_ADMIN_SCREENS = { WaterBilling: WaterBillingScreen };
export const WATER_READ_SCREENS = { MyWater: MyWaterScreen };
