import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createRequiredContext } from '../../application/createRequiredContext';
import { announceMessage } from '../hooks/announcements';
import { DensityContext, useDensity, type Density } from '../theme/density';
import { Toast, type ToastKind } from './Toast';

interface ToastRequest {
  message: string;
  kind: ToastKind;
  density: Density;
}

const [Provider, useOpenToast] =
  createRequiredContext<(request: ToastRequest) => void>('ToastProvider');

/** The toast has the density of the calling screen. */
export function useToast(): (message: string, kind?: ToastKind) => void {
  const openToast = useOpenToast();
  const density = useDensity();
  return useCallback(
    (message, kind = 'success') => openToast({ message, kind, density }),
    [openToast, density],
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastRequest & { id: number }) | null>(null);
  const nextId = useRef(0);

  const openToast = useCallback((request: ToastRequest) => {
    announceMessage(request.message);
    setToast({ ...request, id: nextId.current++ });
  }, []);

  return (
    <Provider value={openToast}>
      {children}
      {toast && (
        <DensityContext key={toast.id} value={toast.density}>
          <Toast message={toast.message} kind={toast.kind} onHidden={() => setToast(null)} />
        </DensityContext>
      )}
    </Provider>
  );
}
