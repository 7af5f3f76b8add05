import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finances } from '../../../shared/infrastructure/api/generated';
import { Section } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { CorpusCard } from '../../finances';

export function FinancesSection({ finances }: { finances: Finances }): ReactElement {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();

  return (
    <Section
      title={t('title')}
      action={<TextButton label={t('details')} onPress={() => navigation.navigate('Finances')} />}
    >
      <CorpusCard finances={finances} />
    </Section>
  );
}
