import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import type { SplitDetail, SplitParticipant } from '../../../shared/infrastructure/api/generated';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { NoNeighboursView } from '../components/NoNeighboursView';
import { ParticipantsStep } from '../components/ParticipantsStep';
import { SplitFields } from '../components/SplitFields';
import { useParticipantsQuery } from '../hooks/queries';
import { useSplitForm } from '../hooks/useSplitForm';

interface SplitFormProps {
  title: string;
  members: SplitParticipant[];
  split: SplitDetail | undefined;
}

function SplitForm({ title, members, split }: SplitFormProps): ReactElement {
  const { t } = useTranslation('splits');
  const form = useSplitForm(members, split);
  const isDetailsStep = form.step.name === 'details';

  return (
    <FormScreen
      title={title}
      subtitle={
        isDetailsStep ? null : t('form.subtitle', { amount: formatAmount(form.totalAmount) })
      }
      form={form}
      step={form.step}
      hasOwnScrolling={!isDetailsStep}
      submitLabel={isDetailsStep ? t('form.choosePeople') : t('form.save')}
    >
      {isDetailsStep ? <SplitFields control={form.control} /> : <ParticipantsStep form={form} />}
    </FormScreen>
  );
}

/** Edits `split`, or creates a split when the route has no params. */
export function SplitFormScreen({
  route,
}: StaticScreenProps<{ split: SplitDetail } | undefined>): ReactElement {
  const { t } = useTranslation('splits');
  const query = useParticipantsQuery();
  const split = route.params?.split;
  const title = split ? t('edit') : t('create');

  return (
    <FormLoader title={title} query={query}>
      {members =>
        split || members.length > 1 ? (
          <SplitForm title={title} members={members} split={split} />
        ) : (
          <NoNeighboursView />
        )
      }
    </FormLoader>
  );
}
