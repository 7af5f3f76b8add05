import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatDetail } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { useOwnerInvite } from '../hooks/useOwnerInvite';

export function OwnerCodeCard({ flat, phone }: { flat: FlatDetail; phone: string }): ReactElement {
  const { t } = useTranslation('flats');
  const { formatDate } = useFormatters();
  const { isIssuing, issueCode, shareCode } = useOwnerInvite(flat, phone);
  const { ownerCode } = flat;

  if (!ownerCode) {
    return (
      <Card>
        <Text color="muted-foreground">{t('ownerCode.expired')}</Text>
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('ownerCode.issue')}
          isLoading={isIssuing}
          onPress={issueCode}
        />
      </Card>
    );
  }

  const date = formatDate(getCalendarDate(ownerCode.expiresAt), 'dayMonth');
  return (
    <Card>
      <View className="items-center gap-1">
        <Text
          selectable
          size="display"
          weight="bold"
          className="tracking-widest"
          maxFontSizeMultiplier={1.2}
        >
          {ownerCode.code.replace(/^.{4}/, '$& ')}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {t('ownerCode.validity', { phone: formatPhone(phone), date })}
        </Text>
      </View>
      <Button icon={Share2} label={t('ownerCode.share')} onPress={() => shareCode(ownerCode)} />
    </Card>
  );
}
