import Droplets from 'lucide-react-native/icons/droplets';
import FileClock from 'lucide-react-native/icons/file-clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ExpenseCategory } from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';
import { CHART_COLORS, type Tone } from '../../../shared/ui/theme/tokens';

interface CategoryStyle {
  icon: IconSource;
  tone: Tone;
  chartColor: string;
}

const [BLUE, ORANGE, GREEN, PURPLE, PINK, GREY] = CHART_COLORS;

export const CATEGORY_STYLES: Record<ExpenseCategory, CategoryStyle> = {
  salary: { icon: Users, tone: 'accent', chartColor: BLUE },
  electricity: { icon: Zap, tone: 'warning', chartColor: ORANGE },
  repair: { icon: Wrench, tone: 'warning', chartColor: PINK },
  amc: { icon: FileClock, tone: 'success', chartColor: GREEN },
  water: { icon: Droplets, tone: 'accent', chartColor: PURPLE },
  other: { icon: ReceiptText, tone: 'neutral', chartColor: GREY },
};

export const EXPENSE_CATEGORIES = Object.keys(CATEGORY_STYLES) as ExpenseCategory[];
