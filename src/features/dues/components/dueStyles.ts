import BookOpen from 'lucide-react-native/icons/book-open';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Droplets from 'lucide-react-native/icons/droplets';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import type { DueKind } from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';
import type { Tone } from '../../../shared/ui/theme/tokens';

export const DUE_STYLES: Record<DueKind, { icon: IconSource; tone: Tone }> = {
  maintenance: { icon: House, tone: 'accent' },
  water: { icon: Droplets, tone: 'accent' },
  levy: { icon: HandCoins, tone: 'warning' },
  late_fee: { icon: ClockAlert, tone: 'destructive' },
  opening_balance: { icon: BookOpen, tone: 'warning' },
};
