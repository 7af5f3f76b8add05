import { AddFlatsScreen } from './screens/AddFlatsScreen';
import { BlockFormScreen } from './screens/BlockFormScreen';
import { BlocksScreen } from './screens/BlocksScreen';
import { EditFlatScreen } from './screens/EditFlatScreen';
import { FlatScreen } from './screens/FlatScreen';
import { FlatsScreen } from './screens/FlatsScreen';

export { FlatDraftPreview } from './components/FlatDraftPreview';
export { FlatLayoutFields } from './components/FlatLayoutFields';
export { FlatSearchBar } from './components/FlatSearchBar';
export { NoFlatsState } from './components/NoFlatsState';
export { OwnFlatButton } from './components/OwnFlatButton';
export { useFlatDraft, type FlatDraft } from './hooks/useFlatDraft';
export { useFlatSearch, type FlatSearch } from './hooks/useFlatSearch';

export const FLAT_SCREENS = {
  Flats: FlatsScreen,
  Flat: FlatScreen,
  AddFlats: AddFlatsScreen,
  EditFlat: EditFlatScreen,
  Blocks: BlocksScreen,
  BlockForm: BlockFormScreen,
};
