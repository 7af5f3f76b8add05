import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchInput({ placeholder, value, onChange }: SearchInputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Input
      isCompact
      role="searchbox"
      aria-label={t('search')}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon source={Search} size={18} color="muted-foreground" />}
      trailing={
        value !== '' && (
          <View className="-my-1 -mr-3">
            <IconButton icon={X} label={t('clearSearch')} onPress={() => onChange('')} />
          </View>
        )
      }
    />
  );
}
