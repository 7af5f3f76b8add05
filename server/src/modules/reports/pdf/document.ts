export type Tone = 'accent' | 'success' | 'warning' | 'destructive';

export interface LabelledValue {
  label: string;
  value: string;
}

export interface Figure extends LabelledValue {
  isPrimary?: boolean;
}

export interface Breakdown {
  title: string;
  emptyText: string;
  parts: (LabelledValue & { amount: number; colorIndex: number })[];
}

export type TableCell = string | { text: string; tone: Tone };

export interface TableColumn {
  label: string;
  /** In em. Flexible columns share the remaining space in proportion to it. */
  width: number;
  isFlexible: boolean;
  isNumeric: boolean;
}

interface TableSection {
  type: 'table';
  title: string;
  note?: string;
  emptyText: string;
  columns: TableColumn[];
  rows: TableCell[][];
  /** Empty for a table without totals. */
  totalRow: string[];
}

interface BarChartSection {
  type: 'barChart';
  title: string;
  series: string[];
  ticks: string[];
  /** `fractions` has the height of each series' bar, relative to the last tick. */
  groups: { label: string; fractions: number[] }[];
}

export type Section =
  | TableSection
  | BarChartSection
  | { type: 'heading'; title: string; note?: string }
  | { type: 'figures'; items: Figure[] }
  | { type: 'breakdowns'; items: Breakdown[] }
  | { type: 'details'; items: LabelledValue[] }
  | { type: 'signatures'; title: string; note: string; items: LabelledValue[] }
  | { type: 'notice'; tone: Tone; text: string };

/** The input of `templates/document.typ`. Every value is already formatted. */
export interface PdfDocument {
  buildingName: string;
  title: string;
  subtitle: string;
  generatedAt: string;
  sections: Section[];
}
