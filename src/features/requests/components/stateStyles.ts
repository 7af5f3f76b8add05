import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Wrench from 'lucide-react-native/icons/wrench';
import type { RequestState } from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';
import type { Tone } from '../../../shared/ui/theme/tokens';

export const REQUEST_STATES: RequestState[] = ['open', 'in_progress', 'done', 'closed'];

export const STATE_STYLES: Record<RequestState, { tone: Tone; icon: IconSource }> = {
  open: { tone: 'warning', icon: CircleDot },
  in_progress: { tone: 'accent', icon: Wrench },
  done: { tone: 'success', icon: Check },
  closed: { tone: 'neutral', icon: Archive },
};
