import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Invite, JoinCodeRole } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import type { Invitee } from '../domain/invitee';
import { useCodeReissue, useCodeRevocation } from '../hooks/membershipChanges';
import { useInviteSharing } from '../hooks/useInviteSharing';

function ValidCode({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('members');
  const { formatDate } = useFormatters();
  const date = formatDate(getCalendarDate(invite.expiresAt), 'dayMonth');

  return (
    <View className="items-center gap-1">
      <Text
        selectable
        size="display"
        weight="bold"
        className="tracking-widest"
        maxFontSizeMultiplier={1.2}
      >
        {invite.code.replace(/^.{4}/, '$& ')}
      </Text>
      <Text color="muted-foreground" className="text-center">
        {t('invite.validity', { phone: formatPhone(invite.phone), date })}
      </Text>
    </View>
  );
}

function CodeActions({ invite, role }: { invite: Invite; role: JoinCodeRole }): ReactElement {
  const reissue = useCodeReissue(invite, role);
  const revocation = useCodeRevocation(invite);
  const isPending = reissue.isPending || revocation.isPending;

  return (
    <View className="-my-2 flex-row flex-wrap justify-evenly gap-x-4">
      {!invite.isExpired && (
        <TextButton label={reissue.label} isDisabled={isPending} onPress={reissue.confirmChange} />
      )}
      <TextButton
        color="destructive"
        label={revocation.label}
        isDisabled={isPending}
        onPress={revocation.confirmChange}
      />
    </View>
  );
}

export function InviteCard({ invitee }: { invitee: Invitee }): ReactElement {
  const { t } = useTranslation('members');
  const { isPending, shareValidCode } = useInviteSharing(invitee);
  const { invite } = invitee;

  return (
    <Card>
      {invite && !invite.isExpired ? (
        <ValidCode invite={invite} />
      ) : (
        <View className="items-center gap-1">
          <Text size="heading" weight="bold">
            {formatPhone(invitee.phone)}
          </Text>
          <Text color="muted-foreground" className="text-center">
            {t('invite.noValidCode')}
          </Text>
        </View>
      )}
      <Button
        icon={Share2}
        label={t('invite.share')}
        isLoading={isPending}
        onPress={shareValidCode}
      />
      {invite && <CodeActions invite={invite} role={invitee.role} />}
    </Card>
  );
}
