import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { ToneSurface } from '../../../shared/ui/components/ToneSurface';
import { isUnsent } from '../domain/queueEntry';
import { useQueueEntries } from '../hooks/useQueueEntries';

const APPEARANCES = {
  rejected: { tone: 'destructive', icon: CloudAlert },
  pending: { tone: 'warning', icon: CloudOff },
  sent: { tone: 'success', icon: CloudCheck },
} as const;

const STATUSES_BY_PRIORITY = ['rejected', 'pending'] as const;

/** Always rendered, so that a change of state never moves the tiles below it. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation('caretaker');
  const navigation = useNavigation();
  const unsentEntries = useQueueEntries().filter(isUnsent);
  const status =
    STATUSES_BY_PRIORITY.find(candidate =>
      unsentEntries.some(entry => entry.status === candidate),
    ) ?? 'sent';
  const entryCount = unsentEntries.filter(entry => entry.status === status).length;
  const { tone, icon } = APPEARANCES[status];

  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('CaretakerQueue')}
      className="active:opacity-70"
    >
      <ToneSurface
        tone={tone}
        className="min-h-14 flex-row items-center justify-center gap-3 rounded-2xl px-4 py-1"
      >
        <Icon source={icon} size={26} color={tone} />
        <Text
          maxFontSizeMultiplier={1.3}
          size="large"
          color={tone}
          className={entryCount > 0 ? 'flex-1' : 'shrink'}
        >
          {t(`sync.${status}`)}
        </Text>
        {entryCount > 0 && (
          <Text maxFontSizeMultiplier={1.3} size="large" weight="bold" color={tone}>
            {entryCount}
          </Text>
        )}
      </ToneSurface>
    </Pressable>
  );
}
