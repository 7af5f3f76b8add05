import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { PendingClaim } from '../../../shared/infrastructure/api/generated';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { listDoubtfulClaims } from '../domain/claimWarnings';

/** Calls `onConfirm` at once, unless one of `claims` could record money twice. */
export function useDoubtfulClaimsPrompt(): (claims: PendingClaim[], onConfirm: () => void) => void {
  const { t } = useTranslation('claims');
  const { formatList } = useFormatters();
  const requestConfirmation = useConfirmation();

  return (claims, onConfirm) => {
    const flatLabels = [...new Set(listDoubtfulClaims(claims).map(claim => claim.flatLabel))];
    if (flatLabels.length === 0) {
      onConfirm();
      return;
    }
    requestConfirmation({
      title: t('doubtful.title'),
      message: t('doubtful.message', { flatLabels: formatList(flatLabels) }),
      confirmLabel: t('doubtful.confirm'),
      cancelLabel: t('doubtful.cancel'),
      isDestructive: true,
      onConfirm,
    });
  };
}
