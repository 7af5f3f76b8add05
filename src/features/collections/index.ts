import { QuickCollectScreen } from './screens/QuickCollectScreen';

export { CollectionsScreen } from './screens/CollectionsScreen';

export const COLLECTION_SCREENS = { QuickCollect: QuickCollectScreen };
