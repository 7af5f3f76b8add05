import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/components/Button';
import { RowGroup } from '../../../shared/ui/components/Card';
import { HeroIllustration } from '../../../shared/ui/components/HeroIllustration';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { TextField } from '../../../shared/ui/forms/TextField';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { CreateBuildingRow } from '../components/CreateBuildingRow';
import { AccountLinks } from '../components/AccountLinks';
import { extractJoinCode } from '../domain/extractJoinCode';
import { useJoinForm } from '../hooks/useJoinForm';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation('buildings');
  const { control, mutation, submitForm } = useJoinForm();

  return (
    <Screen header={<ScreenHeader title={t('join.title')} subtitle={t('join.subtitle')} />}>
      <ScrollContent>
        <HeroIllustration width={250} />
        <TextField
          isProminent
          control={control}
          name="code"
          label={t('join.code')}
          parseText={extractJoinCode}
          placeholder="XXXX XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          className="text-center tracking-widest"
          onSubmitEditing={submitForm}
        />
        <Text color="muted-foreground">{t('join.hint')}</Text>
        <ErrorNotice error={mutation.error} />
        <View className="pb-3 pt-1">
          <Button label={t('join.action')} isLoading={mutation.isPending} onPress={submitForm} />
        </View>
        <Section title={t('join.committeeHeading')}>
          <RowGroup>
            <CreateBuildingRow />
          </RowGroup>
        </Section>
        <AccountLinks />
      </ScrollContent>
    </Screen>
  );
}
