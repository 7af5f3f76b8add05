import { CaretakerHomeScreen } from './screens/CaretakerHomeScreen';

export const CARETAKER_SCREENS = { CaretakerHome: CaretakerHomeScreen };
