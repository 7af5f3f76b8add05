import { ContactsScreen } from './screens/ContactsScreen';

export const CONTACT_SCREENS = { Contacts: ContactsScreen };
