import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { Text } from '../../../shared/ui/components/Text';
import { ProblemIllustration } from '../../../shared/ui/illustrations/ProblemIllustration';
import type { ProblemFormModel } from '../hooks/useProblemForm';
import { LargeButton } from './LargeButton';
import { LargeRow } from './LargeRow';
import { RoundButton } from './RoundButton';

function PickFailureNotice({ status }: { status: 'denied' | 'failed' }): ReactElement {
  const { t } = useTranslation(['caretaker', 'common']);
  const { urlOpener } = useDependencies();

  return (
    <View className="gap-3 rounded-2xl bg-warning-surface p-4">
      <Text role="alert" aria-live="polite" size="large" color="warning">
        {t(`problem.pickFailures.${status}`)}
      </Text>
      {status === 'denied' && (
        <LargeButton
          label={t('common:openSettings')}
          icon={Settings}
          variant="plain"
          onPress={() => urlOpener.openAppSettings()}
        />
      )}
    </View>
  );
}

export function ProblemPhotoField({ form }: { form: ProblemFormModel }): ReactElement {
  const { t } = useTranslation('caretaker');
  const { photo, pickStatus } = form;

  if (photo) {
    return (
      <View className="h-52 overflow-hidden rounded-3xl bg-muted">
        <Image
          accessible
          aria-label={t('problem.photo')}
          source={{ uri: photo.uri }}
          className="flex-1"
        />
        <View className="absolute right-2.5 top-2.5">
          <RoundButton icon={X} label={t('problem.removePhoto')} onPress={form.removePhoto} />
        </View>
      </View>
    );
  }
  return (
    <>
      {(pickStatus === 'denied' || pickStatus === 'failed') && (
        <PickFailureNotice status={pickStatus} />
      )}
      <Pressable
        role="button"
        onPress={() => form.pickPhoto('camera')}
        className="flex-row items-center justify-center gap-4 rounded-3xl bg-tile-rose p-4 active:opacity-70"
      >
        <ProblemIllustration width={104} />
        <Text size="tile" weight="bold" className="shrink">
          {t('problem.takePhoto')}
        </Text>
      </Pressable>
      <LargeRow
        icon={Images}
        label={t('problem.choosePhoto')}
        onPress={() => form.pickPhoto('library')}
      />
    </>
  );
}
