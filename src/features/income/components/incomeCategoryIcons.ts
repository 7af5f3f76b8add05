import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { IncomeCategory } from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';

export const INCOME_CATEGORY_ICONS: Record<IncomeCategory, IconSource> = {
  interest: Landmark,
  rent: KeyRound,
  other: PiggyBank,
};

export const INCOME_CATEGORIES = Object.keys(INCOME_CATEGORY_ICONS) as IncomeCategory[];
