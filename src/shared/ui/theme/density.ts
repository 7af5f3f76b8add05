import { createContext, useContext } from 'react';

/** The minimum sizes that `Text`, `Input` and `TouchTarget` apply. */
export interface Density {
  minFontSize: number;
  minTargetSize: number;
}

export const REGULAR_DENSITY: Density = { minFontSize: 12, minTargetSize: 44 };
export const CARETAKER_DENSITY: Density = { minFontSize: 18, minTargetSize: 56 };

export const DensityContext = createContext(REGULAR_DENSITY);

export function useDensity(): Density {
  return useContext(DensityContext);
}
