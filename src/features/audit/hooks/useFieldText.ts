import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { AuditSnapshot } from '../../../shared/infrastructure/api/generated';
import { FIELD_TYPES, type FieldKey } from '../domain/auditedFields';

/** Formats one value of an audit snapshot. */
export function useFieldText(): (key: FieldKey, snapshot: AuditSnapshot | null) => string {
  const { t } = useTranslation(['audit', 'expenses', 'income', 'payments']);
  const { formatDate } = useFormatters();

  function translateValue(prefixes: string[]): (value: string) => string {
    return value =>
      t(
        prefixes.map(prefix => `${prefix}.${value}`),
        { defaultValue: value },
      );
  }

  const formatters: Record<(typeof FIELD_TYPES)[FieldKey], (value: string) => string> = {
    text: value => value,
    amount: value => formatAmount(Number(value)),
    date: value => formatDate(value),
    month: value => formatDate(value, 'shortMonthYear'),
    flag: value => (value === 'true' ? t('yes') : t('no')),
    file: () => t('attached'),
    category: translateValue(['expenses:categories', 'income:categories']),
    dueKind: translateValue(['dueKinds']),
    method: translateValue(['payments:methods']),
    role: translateValue(['roles']),
  };

  return (key, snapshot) => {
    const value = snapshot?.[key] ?? null;
    return value === null ? t('emptyValue') : formatters[FIELD_TYPES[key]](String(value));
  };
}
