import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../components/Button';
import { Notice } from '../components/Notice';
import { useIsOnline } from '../hooks/useIsOnline';
import { Screen } from '../layout/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import type { FormSubmission } from './FormModel';
import { StepIndicator } from './StepIndicator';
import { SubmissionErrorNotice } from './SubmissionErrorNotice';
import type { FormStep } from './useFormSteps';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps extends ScreenHeaderProps {
  form: FormSubmission;
  submitLabel: string;
  submitIcon?: ButtonProps['icon'];
  submitVariant?: ButtonProps['variant'];
  /** Says which action needs a connection. */
  offlineMessage?: string;
  step?: FormStep;
  /** Set when `children` is a list or a `ScrollContent`. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

export function FormScreen({
  form,
  submitLabel,
  submitIcon,
  submitVariant,
  offlineMessage,
  step,
  hasOwnScrolling,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinalStep = !step || step.number === step.count;
  const isBlocked = !useIsOnline() && isFinalStep;
  useLeaveGuard({ ...form, onStepBack: step && step.number > 1 ? step.goBack : undefined });

  return (
    <Screen
      header={<ScreenHeader {...headerProps} />}
      footer={
        <>
          {isBlocked ? (
            <Notice icon={WifiOff} message={offlineMessage ?? t('offline.cannotSave')} />
          ) : (
            <SubmissionErrorNotice error={form.mutation.error} submitLabel={submitLabel} />
          )}
          {form.mutation.error?.code === 'idempotency_key_reused' ? (
            <Button label={t('close')} onPress={navigation.goBack} />
          ) : (
            <Button
              label={submitLabel}
              icon={submitIcon}
              variant={submitVariant}
              isDisabled={isBlocked}
              isLoading={form.mutation.isPending}
              onPress={form.submitForm}
            />
          )}
        </>
      }
    >
      {step && <StepIndicator step={step} />}
      {hasOwnScrolling ? children : <ScrollContent key={step?.number}>{children}</ScrollContent>}
    </Screen>
  );
}
