import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { Text } from '../../../shared/ui/components/Text';
import { useInstantText } from '../../../shared/ui/hooks/useInstantText';
import { TONES } from '../../../shared/ui/theme/tokens';
import type { ProblemView } from '../domain/buildCaretakerView';

const APPEARANCES = {
  queued: { tone: 'warning', icon: CloudOff },
  rejected: { tone: 'destructive', icon: CloudAlert },
  open: { tone: 'accent', icon: Send },
  in_progress: { tone: 'warning', icon: Wrench },
  done: { tone: 'success', icon: CircleCheck },
  closed: { tone: 'neutral', icon: Archive },
} as const;

export function ProblemRow({ problem }: { problem: ProblemView }): ReactElement {
  const { t } = useTranslation('caretaker');
  const getInstantText = useInstantText();
  const { tone, icon } = APPEARANCES[problem.state];

  return (
    <View accessible className="flex-row gap-3 p-4">
      <IconTile isLarge icon={icon} tone={tone} />
      <View className="flex-1">
        <Text size="heading" weight="bold" numberOfLines={3}>
          {problem.title}
        </Text>
        <Text size="large" weight="medium" color={TONES[tone].content}>
          {t(`problem.states.${problem.state}`)}
        </Text>
        <Text size="large" color="muted-foreground">
          {getInstantText(problem.createdAt)}
        </Text>
      </View>
    </View>
  );
}
