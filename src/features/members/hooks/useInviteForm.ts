import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INDIA_CALLING_CODE } from '../../../shared/domain/phone';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import type { InviteTarget } from '../domain/invitee';
import { useJoinCodeMutation, type InviteValues } from './useJoinCodeMutation';
import { useShareInvite } from './useShareInvite';

export function useInviteForm(target: InviteTarget): FormModel<InviteValues> {
  const { t } = useTranslation('members');
  const shareInvite = useShareInvite();
  const closeWithToast = useCloseWithToast();
  const form = useForm<InviteValues>({ defaultValues: { phone: INDIA_CALLING_CODE } });
  const showPhoneError = useFieldErrorHandler(form, 'phone');

  const mutation = useJoinCodeMutation(target, {
    onSuccess: async (joinCode, { phone }) => {
      await shareInvite(joinCode, { ...target, phone });
      closeWithToast(t('invite.created'));
    },
    errorHandlers: {
      invitee_is_caretaker: showPhoneError,
      invitee_is_owner: showPhoneError,
      invitee_is_resident: showPhoneError,
    },
  });

  return buildFormModel(form, mutation);
}
