import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '../../../shared/domain/phone';
import { Button } from '../../../shared/ui/components/Button';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { Field } from '../../../shared/ui/forms/Field';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { SmsCodeInput } from '../components/SmsCodeInput';
import { useVerifyCodeScreen } from '../hooks/useVerifyCodeScreen';

export function VerifyCodeScreen({ route }: StaticScreenProps<{ phone: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const viewModel = useVerifyCodeScreen(route.params.phone);
  const { errorMessage, resendDelaySeconds: seconds } = viewModel;

  return (
    <Screen header={<ScreenHeader title={t('verifyTitle')} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={MessageSquareText} tone="accent" />}
            title={formatPhone(route.params.phone)}
            subtitle={t('codeSent')}
            trailing={<TextButton label={t('changeNumber')} onPress={navigation.goBack} />}
          />
        </RowGroup>
        <Field label={t('codeLabel')} hint={t('codeHint')} errorMessage={errorMessage}>
          <SmsCodeInput
            label={t('codeLabel')}
            value={viewModel.code}
            isInvalid={errorMessage !== undefined}
            onChange={viewModel.changeCode}
          />
        </Field>
        <View className="gap-1 pt-2">
          <Button
            label={t('verify')}
            isLoading={viewModel.isVerifying}
            onPress={viewModel.verifyCode}
          />
          <TextButton
            label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
            isDisabled={seconds > 0}
            onPress={viewModel.resendCode}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
