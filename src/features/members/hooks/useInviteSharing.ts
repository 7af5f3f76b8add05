import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import type { Invitee } from '../domain/invitee';
import { useJoinCodeMutation } from './useJoinCodeMutation';
import { useShareInvite } from './useShareInvite';

interface InviteSharing {
  isPending: boolean;
  shareValidCode: () => void;
}

/** Shares the current code, so that an earlier message stays valid. Issues one if there is none. */
export function useInviteSharing(invitee: Invitee): InviteSharing {
  const shareInvite = useShareInvite();
  const mutation = useJoinCodeMutation(invitee, {
    onSuccess: joinCode => shareInvite(joinCode, invitee),
    onError: useErrorToast(),
  });

  function shareValidCode(): void {
    if (invitee.invite && !invitee.invite.isExpired) {
      shareInvite(invitee.invite, invitee);
    } else {
      mutation.submitInput(invitee);
    }
  }

  return { isPending: mutation.isPending, shareValidCode };
}
