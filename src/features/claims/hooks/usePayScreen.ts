import { useBuilding } from '../../../shared/application/buildingContext';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import { useCopyText } from '../../../shared/ui/hooks/useCopyText';
import { useDisclosure, type Disclosure } from '../../../shared/ui/hooks/useDisclosure';
import { useCurrentMonth, useToday } from '../../../shared/ui/hooks/useToday';
import { buildUpiNote, type UpiApp, type UpiPayment } from '../domain/upiLink';
import { useClaimForm, type ClaimFormModel } from './useClaimForm';
import { useUpiApps } from './useUpiApps';
import { useUpiLaunchStorage, type UpiLaunch } from './useUpiLaunchStorage';

export interface PayViewModel {
  form: ClaimFormModel;
  /** Null when the building has no UPI ID. */
  payment: UpiPayment | null;
  apps: UpiApp[] | null;
  openApp: (app: UpiApp) => void;
  copyUpiId: (upiId: string) => void;
  qrSheet: Disclosure;
  paidPrompt: Disclosure;
  /** Closes the prompt so that the next start does not show it again. */
  dismissPrompt: () => void;
}

export function usePayScreen(
  flat: ResidentFlat,
  upiId: string | null,
  launch?: UpiLaunch,
): PayViewModel {
  const { id: buildingId, name: payeeName } = useBuilding();
  const { saveLaunch, deleteLaunch } = useUpiLaunchStorage(buildingId);
  const copyText = useCopyText();
  const today = useToday();
  const note = buildUpiNote(flat, useCurrentMonth());
  const form = useClaimForm(flat, launch);
  const qrSheet = useDisclosure();
  const paidPrompt = useDisclosure(launch !== undefined);
  const { apps, openApp } = useUpiApps(() => {
    qrSheet.close();
    paidPrompt.open();
  });
  const payment = upiId ? { upiId, payeeName, amount: form.amount, note } : null;

  async function launchApp(app: UpiApp, upiPayment: UpiPayment): Promise<void> {
    // A storage failure must not prevent the payment.
    await Promise.allSettled([
      saveLaunch({ flatId: flat.flatId, amount: upiPayment.amount, paidOn: today }),
    ]);
    if (!(await openApp(app, upiPayment))) {
      await deleteLaunch();
    }
  }

  function copyUpiId(text: string): void {
    form.lockAmount();
    copyText(text);
  }

  function dismissPrompt(): void {
    deleteLaunch();
    paidPrompt.close();
  }

  return {
    form,
    payment,
    apps,
    openApp: app => form.runWithValidAmount(() => payment && launchApp(app, payment)),
    copyUpiId,
    qrSheet: { ...qrSheet, open: () => form.runWithValidAmount(qrSheet.open) },
    paidPrompt,
    dismissPrompt,
  };
}
