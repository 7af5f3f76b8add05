import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { TileField } from '../../../shared/ui/forms/TileField';
import { VendorField } from '../../vendors';
import { CostFields } from '../components/CostFields';
import { REQUEST_STATES, STATE_STYLES } from '../components/stateStyles';
import { useUpdateRequestForm } from '../hooks/useUpdateRequestForm';

export function UpdateRequestScreen({
  route,
}: StaticScreenProps<{ request: MaintenanceRequest }>): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const { request } = route.params;
  const form = useUpdateRequestForm(request);
  const { control } = form;
  const stateOptions = REQUEST_STATES.map(state => ({
    value: state,
    label: t(`states.${state}`),
    icon: STATE_STYLES[state].icon,
  }));

  return (
    <FormScreen
      title={t('update.title')}
      subtitle={request.title}
      form={form}
      submitLabel={t('common:save')}
    >
      <TileField control={control} name="state" label={t('state')} options={stateOptions} />
      <TextField
        isOptional
        multiline
        control={control}
        name="note"
        label={t('update.note')}
        hint={t(`update.noteHints.${request.source}`)}
        maxLength={LIMITS.maxNoteLength}
      />
      <VendorField control={control} name="vendorId" />
      <CostFields control={control} hasLinkedExpense={form.hasLinkedExpense} />
    </FormScreen>
  );
}
