import { QuickCollectScreen } from './screens/QuickCollectScreen';

export type { StatusFilter } from './domain/statusFilter';
export { CollectionsScreen } from './screens/CollectionsScreen';

export const COLLECTION_SCREENS = { QuickCollect: QuickCollectScreen };
