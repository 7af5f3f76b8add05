import type { Language } from '../infrastructure/api/generated';
import * as en from './en';
import * as hi from './hi';
import * as te from './te';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** English defines the keys; the type checker reports a key that another language lacks. */
export const RESOURCES: Record<Language, typeof en> = { en, hi, te };
