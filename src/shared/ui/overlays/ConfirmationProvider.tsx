import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createRequiredContext } from '../../application/createRequiredContext';
import { DensityContext, useDensity, type Density } from '../theme/density';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';

interface ConfirmationRequest {
  confirmation: Confirmation;
  density: Density;
}

const [Provider, useOpenSheet] =
  createRequiredContext<(request: ConfirmationRequest) => void>('ConfirmationProvider');

/** The sheet has the density of the calling screen. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  const openSheet = useOpenSheet();
  const density = useDensity();

  return useCallback(
    confirmation => {
      Keyboard.dismiss();
      openSheet({ confirmation, density });
    },
    [openSheet, density],
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  return (
    <Provider value={setRequest}>
      {children}
      {request && (
        <DensityContext value={request.density}>
          <ConfirmationSheet {...request.confirmation} onClose={() => setRequest(null)} />
        </DensityContext>
      )}
    </Provider>
  );
}
