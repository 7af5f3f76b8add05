import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type {
  BankDecision,
  BankStatementPreview,
} from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet, type SlideOut } from '../../../shared/ui/overlays/Sheet';
import { canChooseDecision, sortFlatsForRow, type ReviewRow } from '../domain/statementRows';
import { useTransactionText } from '../hooks/useTransactionText';
import { CreditOptions } from './CreditOptions';
import { DebitOptions } from './DebitOptions';

interface TransactionSheetProps {
  row: ReviewRow;
  flats: BankStatementPreview['flats'];
  onChoose: (decision: BankDecision) => void;
  onClose: () => void;
}

export function TransactionSheet({
  row,
  flats,
  onChoose,
  onClose,
}: TransactionSheetProps): ReactElement {
  const { t } = useTranslation(['imports', 'payments']);
  const { formatDate } = useFormatters();
  const { amount, reason } = useTransactionText(row, flats);

  function renderOptions(slideOut: SlideOut): ReactElement {
    const chooseDecision = (decision: BankDecision): void => slideOut(() => onChoose(decision));
    return row.amount > 0 ? (
      <CreditOptions flats={sortFlatsForRow(flats, row)} onChoose={chooseDecision} />
    ) : (
      <DebitOptions decision={row.decision} onChoose={chooseDecision} />
    );
  }

  return (
    <Sheet title={amount} onClose={onClose}>
      {slideOut => (
        <>
          <View className="gap-1">
            <Text selectable weight="medium">
              {row.description}
            </Text>
            <Text color="muted-foreground">
              {joinDetails(
                formatDate(row.date),
                t(`payments:methods.${row.method}`),
                t('row', { row: row.rowNumber }),
              )}
            </Text>
          </View>
          <Notice icon={Info} message={reason} />
          {canChooseDecision(row) && renderOptions(slideOut)}
        </>
      )}
    </Sheet>
  );
}
