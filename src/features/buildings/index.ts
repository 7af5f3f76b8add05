import { BuildingPickerScreen } from './screens/BuildingPickerScreen';
import { CreateBuildingScreen } from './screens/CreateBuildingScreen';
import { JoinScreen } from './screens/JoinScreen';

export { useBuildingsQuery } from './hooks/useBuildingsQuery';
export { useMembershipText } from './hooks/useMembershipText';

export const BUILDING_SCREENS = {
  Join: JoinScreen,
  BuildingPicker: BuildingPickerScreen,
  CreateBuilding: CreateBuildingScreen,
};
