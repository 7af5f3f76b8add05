import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';

interface FieldChangeProps {
  label: string;
  oldValue: string;
  newValue: string;
}

export function FieldChange({ label, oldValue, newValue }: FieldChangeProps): ReactElement {
  const { t } = useTranslation('audit');

  return (
    <View
      role="group"
      aria-label={t('fieldChange', { label, oldValue, newValue })}
      className="flex-row flex-wrap items-center gap-x-1.5"
    >
      <Text color="muted-foreground">{label}</Text>
      <Text color="muted-foreground" className="shrink line-through">
        {oldValue}
      </Text>
      <Icon source={ArrowRight} size={14} color="muted-foreground" />
      <Text weight="bold" className="shrink">
        {newValue}
      </Text>
    </View>
  );
}
