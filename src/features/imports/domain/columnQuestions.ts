import type { ColumnQuestion, FlatField } from '../../../shared/infrastructure/api/generated';

/** The column index of a field that the file does not have. */
export const NO_COLUMN = -1;

export interface ColumnMapping {
  choices: Partial<Record<FlatField, number>>;
  questions: ColumnQuestion[];
}

/** The chosen column leaves the other questions. One without options is answered `NO_COLUMN`. */
export function applyColumnChoice(
  mapping: ColumnMapping,
  field: FlatField,
  columnIndex: number,
): ColumnMapping {
  const choices = { ...mapping.choices, [field]: columnIndex };
  const questions: ColumnQuestion[] = [];

  for (const question of mapping.questions.filter(candidate => candidate.field !== field)) {
    const options = question.options.filter(option => option.columnIndex !== columnIndex);
    if (options.length > 0) {
      questions.push({ ...question, options });
    } else {
      choices[question.field] = NO_COLUMN;
    }
  }
  return { choices, questions };
}
