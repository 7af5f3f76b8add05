import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { TouchTarget } from '../components/TouchTarget';
import { useDisclosure } from '../hooks/useDisclosure';
import { OptionSheet } from '../overlays/OptionSheet';

const CALLING_CODES = [
  ['india', '+91'],
  ['northAmerica', '+1'],
  ['emirates', '+971'],
  ['unitedKingdom', '+44'],
  ['saudiArabia', '+966'],
  ['singapore', '+65'],
  ['australia', '+61'],
] as const;

interface CallingCodeSelectorProps {
  value: string;
  onChange: (callingCode: string) => void;
}

export function CallingCodeSelector({ value, onChange }: CallingCodeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const options = CALLING_CODES.map(([country, callingCode]) => ({
    value: callingCode,
    label: t(`countries.${country}`),
    description: callingCode,
  }));

  return (
    <>
      <TouchTarget
        role="button"
        aria-label={`${t('countryCode')}: ${value}`}
        onPress={sheet.open}
        className="flex-row items-center gap-1"
      >
        <Text size="row" weight="medium">
          {value}
        </Text>
        <Icon source={ChevronDown} size={16} />
        <View className="ml-1.5 h-6 w-px bg-border" />
      </TouchTarget>
      {sheet.isOpen && (
        <OptionSheet<string>
          label={t('countryCode')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
          footer={<Text color="muted-foreground">{t('otherCountryHint')}</Text>}
        />
      )}
    </>
  );
}
