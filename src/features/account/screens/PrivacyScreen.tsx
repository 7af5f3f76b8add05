import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { ExplanationRow } from '../components/ExplanationRow';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

const TOPICS = [
  { name: 'storedData', icon: Database },
  { name: 'phoneNumber', icon: Phone },
  { name: 'flatRecords', icon: Eye },
  { name: 'thirdParties', icon: ShieldCheck },
  { name: 'device', icon: Smartphone },
  { name: 'retention', icon: CalendarClock },
  { name: 'deletion', icon: UserRoundX },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { mutation, confirmDeletion } = useAccountDeletion();

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent>
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <ExplanationRow
              key={name}
              icon={icon}
              title={t(`privacy.${name}.title`)}
              text={t(`privacy.${name}.text`)}
            />
          ))}
        </RowGroup>
        <ErrorNotice error={mutation.error} />
        <Button
          variant="destructiveOutline"
          label={t('deleteAccount.action')}
          isLoading={mutation.isPending}
          onPress={confirmDeletion}
        />
      </ScrollContent>
    </Screen>
  );
}
