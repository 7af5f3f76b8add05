import type { CalendarDate } from '../../../shared/domain/calendar';
import { pickChangedFields } from '../../../shared/domain/changes';
import { formatRupees, parseAmount } from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import type {
  MaintenanceRequest,
  PaymentMethod,
  RequestState,
  UpdateRequestData,
} from '../../../shared/infrastructure/api/generated';

export interface UpdateValues {
  state: RequestState;
  note: string;
  vendorId: string | null;
  cost: string;
  shouldCreateExpense: boolean;
  expenseMethod: PaymentMethod;
  expenseDate: CalendarDate;
  expenseNote: string;
}

export function buildUpdateValues(request: MaintenanceRequest, today: CalendarDate): UpdateValues {
  return {
    state: request.state,
    note: '',
    vendorId: request.vendor?.id ?? null,
    cost: request.cost === null ? '' : formatRupees(request.cost),
    shouldCreateExpense: request.cost === null,
    expenseMethod: 'cash',
    expenseDate: today,
    expenseNote: request.title,
  };
}

/** Omits an unchanged cost or vendor, which someone may have since edited on the linked expense. */
export function buildUpdateBody(
  request: MaintenanceRequest,
  values: UpdateValues,
): UpdateRequestData['body'] {
  const cost = parseAmount(values.cost);
  const expense = {
    date: values.expenseDate,
    method: values.expenseMethod,
    note: trimToNull(values.expenseNote),
  };

  return {
    ...pickChangedFields(
      { cost: request.cost, vendorId: request.vendor?.id ?? null },
      { cost, vendorId: values.vendorId },
    ),
    state: values.state,
    note: trimToNull(values.note),
    expense: cost !== null && values.shouldCreateExpense ? expense : undefined,
    version: request.version,
    expenseVersion: request.expense?.version,
  };
}
