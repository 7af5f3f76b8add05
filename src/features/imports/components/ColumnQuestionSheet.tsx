import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { ColumnQuestion, FlatField } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { NO_COLUMN } from '../domain/columnQuestions';

interface ColumnQuestionSheetProps {
  question: ColumnQuestion;
  onChoose: (field: FlatField, columnIndex: number) => void;
  onClose: () => void;
}

export function ColumnQuestionSheet({
  question: { field, options },
  onChoose,
  onClose,
}: ColumnQuestionSheetProps): ReactElement {
  const { t } = useTranslation('imports');

  return (
    <Sheet title={t('flats.question', { field: t(`flats.fields.${field}`) })} onClose={onClose}>
      {slideOut => (
        <>
          <RowGroup>
            {options.map(({ columnIndex, title, samples }) => (
              <ListRow
                key={columnIndex}
                title={title || t('flats.column', { number: columnIndex + 1 })}
                subtitle={joinDetails(...samples)}
                onPress={() => slideOut(() => onChoose(field, columnIndex))}
              />
            ))}
          </RowGroup>
          {field !== 'number' && (
            <Button
              variant="secondary"
              label={t('flats.noColumn')}
              onPress={() => slideOut(() => onChoose(field, NO_COLUMN))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
