import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';

interface FieldChangeProps {
  label: string;
  isLabelHidden: boolean;
  oldValue: string;
  newValue: string;
}

export function FieldChange({
  label,
  isLabelHidden,
  oldValue,
  newValue,
}: FieldChangeProps): ReactElement {
  const { t } = useTranslation('audit');

  return (
    <View
      role="group"
      aria-label={t('fieldChange', { label, oldValue, newValue })}
      className="flex-row flex-wrap items-center gap-x-1.5"
    >
      {!isLabelHidden && (
        <Text color="muted-foreground" className="shrink">
          {label}
        </Text>
      )}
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
