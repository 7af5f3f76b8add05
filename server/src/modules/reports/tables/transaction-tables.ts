import {
  EXPENSE_CATEGORY_LABELS,
  INCOME_KIND_LABELS,
  METHOD_LABELS,
  UNNAMED_MEMBER_LABEL,
} from '../labels.ts';
import type { ExpenseItem, IncomeItem, PaymentItem } from '../queries/transactions.ts';
import { buildTable, defineColumn, type ColumnDefinition, type Table } from './table.ts';

const TRAILING_COLUMNS: ColumnDefinition<PaymentItem | ExpenseItem | IncomeItem>[] = [
  defineColumn('Method', 'text', item => item.method && METHOD_LABELS[item.method]),
  defineColumn('Entered by', 'text', item => item.authorName ?? UNNAMED_MEMBER_LABEL),
  defineColumn('Amount', 'amount', item => item.amount),
];

const RECEIPT_COLUMNS: ColumnDefinition<PaymentItem>[] = [
  defineColumn('Date', 'date', payment => payment.paidOn),
  defineColumn('Receipt', 'identifier', payment => payment.receiptNumber),
  defineColumn('Flat', 'text', payment => payment.flatLabel),
];

export function buildPaymentTable(payments: PaymentItem[]): Table {
  const validPayments = payments.filter(payment => !payment.deleted);
  return buildTable('Payments from flats', validPayments, [
    ...RECEIPT_COLUMNS,
    defineColumn('For month', 'month', payment => payment.month),
    defineColumn('Reference', 'text', payment => payment.ref),
    ...TRAILING_COLUMNS,
  ]);
}

export function buildVoidReceiptTable(payments: PaymentItem[]): Table {
  const deletedPayments = payments.filter(payment => payment.deleted);
  return buildTable('Void receipts', deletedPayments, [
    ...RECEIPT_COLUMNS,
    defineColumn('Reason', 'text', payment => payment.deletionReason),
    defineColumn('Amount', 'balance', payment => payment.amount),
  ]);
}

export function buildExpenseTable(expenses: ExpenseItem[]): Table {
  return buildTable('Expenses', expenses, [
    defineColumn('Date', 'date', expense => expense.date),
    defineColumn('Category', 'text', expense => EXPENSE_CATEGORY_LABELS[expense.category]),
    defineColumn('Note', 'text', expense => expense.note),
    defineColumn('Vendor', 'text', expense => expense.vendorName),
    ...TRAILING_COLUMNS,
  ]);
}

export function buildIncomeTable(entries: IncomeItem[]): Table {
  return buildTable('Other income', entries, [
    defineColumn('Date', 'date', entry => entry.date),
    defineColumn('Source', 'text', entry => INCOME_KIND_LABELS[entry.category]),
    defineColumn('Note', 'text', entry => entry.note),
    ...TRAILING_COLUMNS,
  ]);
}
