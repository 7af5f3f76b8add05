import { useBuilding } from '../../../shared/application/buildingContext';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import { useDisclosure, type Disclosure } from '../../../shared/ui/hooks/useDisclosure';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { buildUpiNote, type UpiApp, type UpiPayment } from '../domain/upiLink';
import { useClaimForm, type ClaimFormModel } from './useClaimForm';
import { useUpiApps } from './useUpiApps';

export interface PayViewModel {
  form: ClaimFormModel;
  /** Null when the building has no UPI ID. */
  payment: UpiPayment | null;
  apps: UpiApp[] | null;
  openApp: (app: UpiApp) => void;
  qrSheet: Disclosure;
  paidPrompt: Disclosure;
}

export function usePayScreen(flat: ResidentFlat, upiId: string | null): PayViewModel {
  const payeeName = useBuilding().name;
  const note = buildUpiNote(flat, useCurrentMonth());
  const form = useClaimForm(flat);
  const qrSheet = useDisclosure();
  const paidPrompt = useDisclosure();
  const { apps, openApp } = useUpiApps(() => {
    qrSheet.close();
    paidPrompt.open();
  });
  const payment = upiId ? { upiId, payeeName, amount: form.amount, note } : null;

  return {
    form,
    payment,
    apps,
    openApp: app => form.runWithValidAmount(() => payment && openApp(app, payment)),
    qrSheet: { ...qrSheet, open: () => form.runWithValidAmount(qrSheet.open) },
    paidPrompt,
  };
}
