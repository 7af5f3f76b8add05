import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { useIosAnnouncement } from '../hooks/announcements';

interface FieldLabels {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of every field that is bound to a react-hook-form value. */
export interface FormFieldProps<Values extends FieldValues, Value = string> extends FieldLabels {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

interface FieldProps extends FieldLabels {
  errorMessage?: string;
  children: ReactNode;
}

export function Field({
  label,
  hint,
  isOptional,
  errorMessage,
  children,
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  useIosAnnouncement(errorMessage);

  return (
    <View className="gap-1.5 pt-1">
      <Text weight="medium">
        {label}
        {isOptional && <Text color="muted-foreground">{` ${t('optional')}`}</Text>}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" color="destructive">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text color="muted-foreground">{hint}</Text> : null}
    </View>
  );
}
