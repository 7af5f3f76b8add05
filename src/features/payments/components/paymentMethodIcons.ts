import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import PenLine from 'lucide-react-native/icons/pen-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { PaymentMethod } from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconSource> = {
  upi: Smartphone,
  cash: Banknote,
  bank: Landmark,
  cheque: PenLine,
};
