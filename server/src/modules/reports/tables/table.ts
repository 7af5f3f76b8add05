import type { Tone } from '../pdf/document.ts';

/** `amount` and `balance` hold paise, and only `amount` is totalled. */
export type ColumnType = 'text' | 'identifier' | 'date' | 'month' | 'number' | 'amount' | 'balance';
export type CellValue = string | number | null;

export interface Column {
  label: string;
  type: ColumnType;
  values: CellValue[];
  /** The colour of a cell in a PDF, by its text. */
  tones?: Record<string, Tone>;
}

/** Unformatted data, which becomes a PDF table or a worksheet. */
export interface Table {
  title: string;
  rowCount: number;
  columns: Column[];
}

export interface ColumnDefinition<Item> extends Omit<Column, 'values'> {
  getValue: (item: Item) => CellValue;
}

export function defineColumn<Item>(
  label: string,
  type: ColumnType,
  getValue: (item: Item) => CellValue,
): ColumnDefinition<Item> {
  return { label, type, getValue };
}

export function buildTable<Item>(
  title: string,
  items: readonly Item[],
  definitions: ColumnDefinition<NoInfer<Item>>[],
): Table {
  const columns = definitions.map(({ getValue, ...column }) => ({
    ...column,
    values: items.map(getValue),
  }));
  return { title, rowCount: items.length, columns };
}
