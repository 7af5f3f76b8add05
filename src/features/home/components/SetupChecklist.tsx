import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Settings from 'lucide-react-native/icons/settings';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SetupProgress } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { ProgressBar } from '../../../shared/ui/components/ProgressBar';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';

/** Home shows the checklist only to a building that has flats. */
const ADD_FLATS_STEP_COUNT = 1;

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation(['buildings', 'claims']);
  const navigation = useNavigation();
  const steps = [
    {
      isComplete: progress.hasUpiId,
      icon: AtSign,
      title: t('claims:upiId.add'),
      subtitle: t('claims:upiId.addHint'),
      onPress: () => navigation.navigate('UpiId'),
    },
    {
      isComplete: progress.hasJoinedOwner,
      icon: UserRoundPlus,
      title: t('setup.owners'),
      subtitle: t('setup.ownersHint'),
      onPress: () => navigation.navigate('Members'),
    },
    {
      isComplete: progress.hasJoinedCaretaker,
      icon: ShieldUser,
      title: t('setup.caretaker'),
      subtitle: t('setup.caretakerHint'),
      onPress: () => navigation.navigate('Members', { section: 'caretakers' }),
    },
  ];
  const remainingSteps = steps.filter(step => !step.isComplete);
  const stepCount = ADD_FLATS_STEP_COUNT + steps.length;
  const completedCount = stepCount - remainingSteps.length;
  const progressText = t('setup.progress', { completedCount, stepCount });

  return (
    <Section title={t('setup.title')}>
      <RowGroup>
        <View className="gap-2 p-4">
          <Text weight="medium">{progressText}</Text>
          <ProgressBar label={progressText} fraction={completedCount / stepCount} />
        </View>
        {remainingSteps.map(({ icon, title, subtitle, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone="accent" />}
            onPress={onPress}
          />
        ))}
        <ListRow
          title={t('setup.rules')}
          subtitle={t('setup.rulesHint')}
          leading={<IconTile icon={Settings} />}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </Section>
  );
}
