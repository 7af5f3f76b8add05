import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../shared/ui/components/Notice';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { SearchableList } from '../../../shared/ui/layout/SearchableList';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useProfileQuery } from '../../profile';
import { ContactRow } from '../components/ContactRow';
import { useContactsQuery } from '../hooks/useContactsQuery';

function HiddenNumberNotice(): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();

  return (
    <View className="pb-3">
      <Notice
        icon={EyeOff}
        message={t('ownNumberHidden')}
        action={
          <TextButton
            label={t('change')}
            onPress={() => navigation.navigate('Profile')}
            color="foreground"
          />
        }
      />
    </View>
  );
}

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation('contacts');
  const isOwnNumberHidden = useProfileQuery().data?.showPhone === false;

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}>
      <QueryBoundary query={useContactsQuery()}>
        {contacts => (
          <SearchableList
            canRefresh
            items={contacts}
            getKey={contact => contact.userId}
            searchPlaceholder={t('searchPlaceholder')}
            getSearchValues={({ name, flatLabels }) => [name, ...flatLabels]}
            renderRow={contact => <ContactRow contact={contact} />}
            header={isOwnNumberHidden ? <HiddenNumberNotice /> : null}
            footer={
              <Text color="muted-foreground" className="px-4 pt-4 text-center">
                {t('hint')}
              </Text>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
