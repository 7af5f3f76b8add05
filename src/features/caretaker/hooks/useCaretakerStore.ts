import { useState } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import { createRequiredContext } from '../../../shared/application/createRequiredContext';
import { useSessionStore } from '../../../shared/application/sessionContext';
import type { CaretakerStore } from '../application/CaretakerStore';
import type { CaretakerStores } from '../application/CaretakerStores';

const [CaretakerStoresProvider, useCaretakerStores] =
  createRequiredContext<CaretakerStores>('CaretakerStoresProvider');

export { CaretakerStoresProvider };

/** The store of the open building. Screens are remounted when the user or the building changes. */
export function useCaretakerStore(): CaretakerStore {
  const stores = useCaretakerStores();
  const sessionStore = useSessionStore();
  const buildingId = useBuilding().id;

  const [store] = useState(() => {
    const session = sessionStore.getSession();
    if (!session) {
      throw new Error('A caretaker screen was mounted without a session');
    }
    return stores.getStore({ userId: session.userId, buildingId });
  });
  return store;
}
