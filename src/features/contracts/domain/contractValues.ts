import type { CalendarDate } from '../../../shared/domain/calendar';
import { formatRupees, parseAmount } from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import type { Contract, CreateContractData } from '../../../shared/infrastructure/api/generated';
import { buildRenewalTerm, buildTerm, type ContractTerm } from './contractTerm';

export type ContractFormParams = { mode: 'add' } | { mode: 'edit' | 'renew'; contract: Contract };

export interface ContractValues extends ContractTerm {
  title: string;
  vendorId: string | null;
  remindDaysBefore: string;
  amount: string;
  note: string;
  fileId: string | null;
}

const EMPTY_VALUES = {
  title: '',
  vendorId: null,
  remindDaysBefore: '30',
  amount: '',
  note: '',
  fileId: null,
};

export function buildContractValues(
  params: ContractFormParams,
  today: CalendarDate,
): ContractValues {
  if (params.mode === 'add') {
    return { ...EMPTY_VALUES, ...buildTerm(today, 1, 'year') };
  }

  const { title, vendorId, startDate, endDate, remindDaysBefore, amount, note, fileId } =
    params.contract;
  const values = {
    title,
    vendorId,
    startDate,
    endDate,
    remindDaysBefore: String(remindDaysBefore),
    amount: amount === null ? '' : formatRupees(amount),
    note: note ?? '',
    fileId,
  };
  return params.mode === 'edit' ? values : { ...values, ...buildRenewalTerm(values), fileId: null };
}

export function buildContractBody(values: ContractValues): CreateContractData['body'] {
  return {
    ...values,
    remindDaysBefore: Number(values.remindDaysBefore),
    amount: parseAmount(values.amount),
    note: trimToNull(values.note),
  };
}
