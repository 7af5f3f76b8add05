import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Droplets from 'lucide-react-native/icons/droplets';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Contact from 'lucide-react-native/icons/contact';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileClock from 'lucide-react-native/icons/file-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Building } from '../../shared/infrastructure/api/generated';

/** By route name. The label is the same key under `menu` in the `navigation` namespace. */
export const MENU_ICONS = {
  Announcements: Megaphone,
  AuditLog: ScrollText,
  BuildingExpenses: ReceiptText,
  BuildingPicker: ArrowLeftRight,
  Claims: BadgeCheck,
  Contacts: Contact,
  Contracts: FileClock,
  Flats: DoorClosed,
  LeaveBuilding: DoorOpen,
  Levies: HandCoins,
  Members: UsersRound,
  MyFlat: House,
  MySplits: Users,
  MyTenant: KeyRound,
  OtherIncome: PiggyBank,
  Overdue: ClockAlert,
  PaymentHistory: ReceiptIndianRupee,
  Privacy: ShieldCheck,
  Settings: Settings,
  Vendors: HardHat,
  BankStatement: Landmark,
  CaretakerActivity: ClipboardCheck,
  Handovers: Handshake,
  MyVisitors: UserRoundCheck,
  MyWater: Droplets,
  Reports: ChartColumn,
  WaterBilling: Droplets,
} satisfies Partial<Record<keyof ReactNavigation.RootParamList, unknown>>;

export type MenuRoute = keyof typeof MENU_ICONS;

export function listFlatRoutes({ flats }: Building): MenuRoute[] {
  const ownerRoutes: MenuRoute[] = flats.some(flat => flat.role === 'owner') ? ['MyTenant'] : [];
  return flats.length > 0 ? ['MyFlat', 'MyVisitors', 'MyWater', ...ownerRoutes] : [];
}
