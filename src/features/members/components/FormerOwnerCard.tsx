import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '../../../shared/domain/phone';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import type { Invitee } from '../domain/invitee';
import { useInviteSharing } from '../hooks/useInviteSharing';

interface FormerOwnerCardProps {
  name: string | null;
  invitee: Invitee;
}

export function FormerOwnerCard({ name, invitee }: FormerOwnerCardProps): ReactElement {
  const { t } = useTranslation('members');
  const { isPending, shareValidCode } = useInviteSharing(invitee);

  return (
    <Card>
      <View className="-mb-2 items-center gap-1">
        <Text size="row" weight="bold" className="text-center">
          {t('formerOwner.title', { name: name ?? formatPhone(invitee.phone) })}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {t('formerOwner.message')}
        </Text>
        <TextButton
          label={t('formerOwner.inviteAgain')}
          isDisabled={isPending}
          onPress={shareValidCode}
        />
      </View>
    </Card>
  );
}
