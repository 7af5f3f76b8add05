import { formatInstant, type Instant } from '../../common/calendar.ts';
import { formatDate } from '../../common/formatting.ts';
import type { Transaction } from '../../database/connection.ts';
import { getBuilding } from '../buildings/queries.ts';
import type { Member } from '../members/access.ts';
import { getVisiblePayment, listCoveredDues, type StoredPayment } from '../payments/queries.ts';
import type { CoveredDue } from '../payments/schemas.ts';
import {
  formatChargeName,
  INCOME_KIND_LABELS,
  METHOD_LABELS,
  UNNAMED_MEMBER_LABEL,
} from '../reports/labels.ts';
import type { PdfDocument, Section } from '../reports/pdf/document.ts';
import { buildAmountFigure } from '../reports/pdf/summary-sections.ts';
import { buildOptionalTableSection } from '../reports/pdf/table-section.ts';
import { buildTable, defineColumn, type Table } from '../reports/tables/table.ts';
import { formatAmountInWords } from './amount-in-words.ts';
import { getReceiptNames, type ReceiptNames } from './queries.ts';

function buildAmountSections({ amount, deleted, deletionReason }: StoredPayment): Section[] {
  if (!deleted) {
    return [
      {
        type: 'figures',
        items: [{ ...buildAmountFigure('Amount received', amount), isPrimary: true }],
      },
    ];
  }
  return [
    {
      type: 'notice',
      tone: 'destructive',
      text: `This receipt is void and is not proof of payment. Reason: ${deletionReason}`,
    },
    { type: 'figures', items: [buildAmountFigure('Void amount', amount)] },
  ];
}

function buildDetails(payment: StoredPayment, names: ReceiptNames): Section {
  const { ownerName, payerName, authorName } = names;
  return {
    type: 'details',
    items: [
      { label: 'In words', value: formatAmountInWords(payment.amount) },
      { label: 'From flat', value: payment.flatLabel },
      ...(ownerName ? [{ label: 'Owner', value: ownerName }] : []),
      ...(payerName ? [{ label: 'Paid by', value: payerName }] : []),
      { label: 'Paid on', value: formatDate(payment.paidOn, 'en') },
      { label: 'Method', value: METHOD_LABELS[payment.method] },
      ...(payment.ref ? [{ label: 'Reference', value: payment.ref }] : []),
      { label: 'Recorded by', value: authorName ?? UNNAMED_MEMBER_LABEL },
    ],
  };
}

function buildCoveredDueTable(dues: CoveredDue[], advanceAmount: number): Table {
  const rows = dues.map(due => ({ ...due, name: formatChargeName(due) }));
  const advance = { name: INCOME_KIND_LABELS.advance, month: null, amount: advanceAmount };

  return buildTable('What it pays', advanceAmount > 0 ? [...rows, advance] : rows, [
    defineColumn('Charge', 'text', due => due.name),
    defineColumn('Month', 'month', due => due.month),
    defineColumn('Amount', 'amount', due => due.amount),
  ]);
}

export async function buildReceiptDocument(
  snapshot: Transaction,
  { member, paymentId, now }: { member: Member; paymentId: string; now: Instant },
): Promise<PdfDocument> {
  const payment = await getVisiblePayment(snapshot, member, paymentId);
  const building = await getBuilding(snapshot, member.buildingId);
  const coveredDues = await listCoveredDues(snapshot, paymentId);

  return {
    buildingName: building.name,
    title: `Receipt No. ${payment.receiptNumber}${payment.deleted ? ' · VOID' : ''}`,
    subtitle: 'This receipt is computer-generated and needs no signature.',
    generatedAt: formatInstant(now),
    sections: [
      ...buildAmountSections(payment),
      buildDetails(payment, await getReceiptNames(snapshot, paymentId)),
      ...buildOptionalTableSection(buildCoveredDueTable(coveredDues, payment.advanceAmount)),
    ],
  };
}
