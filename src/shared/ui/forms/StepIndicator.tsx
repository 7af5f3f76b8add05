import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FormStep } from './useFormSteps';

export function StepIndicator({ step }: { step: FormStep }): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', { stepNumber: step.number, stepCount: step.count })}
      className="flex-row gap-1.5 px-5 pb-3"
    >
      {Array.from({ length: step.count }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < step.number ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
