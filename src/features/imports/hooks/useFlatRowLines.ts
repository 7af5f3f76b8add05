import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { formatPhone } from '../../../shared/domain/phone';
import { joinDetails } from '../../../shared/domain/text';
import type { FlatListRow } from '../../../shared/infrastructure/api/generated';
import { DETAIL_FIELDS } from '../domain/flatListRows';

const NO_BREAK_SPACE = '\u00A0';

type DetailField = (typeof DETAIL_FIELDS)[number];

/** The values of a valid row, or for a changed flat each difference. */
export function useFlatRowLines(row: FlatListRow): string[] {
  const { t } = useTranslation('imports');

  function formatDetails(
    values: Pick<FlatListRow, DetailField>,
  ): Record<DetailField, string | null> {
    const { ownerName, ownerPhone, dueAmount, openingBalance } = values;
    const balanceText = t(openingBalance > 0 ? 'flats.owed' : 'flats.advance', {
      amount: formatAmount(Math.abs(openingBalance)),
    });
    return {
      ownerName,
      ownerPhone: ownerPhone && formatPhone(ownerPhone).replaceAll(' ', NO_BREAK_SPACE),
      dueAmount: dueAmount === null ? null : formatAmount(dueAmount),
      openingBalance: openingBalance === 0 ? null : balanceText,
    };
  }

  const details = formatDetails(row);
  if (row.status === 'invalid') {
    return [];
  }
  if (row.status === 'changed' && row.stored) {
    const storedDetails = formatDetails(row.stored);
    return DETAIL_FIELDS.filter(field => details[field] !== storedDetails[field]).map(field => {
      const label = field === 'dueAmount' ? t('flats.nextMonthDue') : t(`flats.fields.${field}`);
      const values = [storedDetails[field], details[field] ?? formatAmount(0)];
      return `${label}: ${values.filter(Boolean).join(' → ')}`;
    });
  }
  return [
    joinDetails(details.ownerName, details.ownerPhone),
    joinDetails(
      details.dueAmount && t('flats.perMonth', { amount: details.dueAmount }),
      details.openingBalance,
    ),
  ].filter(Boolean);
}
