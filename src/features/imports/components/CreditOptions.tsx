import CircleMinus from 'lucide-react-native/icons/circle-minus';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  BankDecision,
  BankStatementPreview,
} from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { INCOME_CATEGORIES, INCOME_CATEGORY_ICONS } from '../../income';
import { FlatOptions } from './FlatOptions';

interface CreditOptionsProps {
  flats: BankStatementPreview['flats'];
  onChoose: (decision: BankDecision) => void;
}

export function CreditOptions({ flats, onChoose }: CreditOptionsProps): ReactElement {
  const { t } = useTranslation(['imports', 'income']);
  const [type, setType] = useState<'payment' | 'income'>();

  if (type === 'payment') {
    return <FlatOptions flats={flats} onChoose={flatId => onChoose({ type, flatId })} />;
  }
  if (type === 'income') {
    return (
      <RowGroup>
        {INCOME_CATEGORIES.map(category => (
          <ListRow
            key={category}
            title={t(`income:categories.${category}`)}
            leading={<IconTile icon={INCOME_CATEGORY_ICONS[category]} tone="accent" />}
            onPress={() => onChoose({ type, category })}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={t('statement.flatPayment')}
        subtitle={t('statement.flatPaymentHint')}
        leading={<IconTile icon={DoorClosed} tone="accent" />}
        onPress={() => setType('payment')}
      />
      <ListRow
        title={t('statement.otherIncome')}
        leading={<IconTile icon={HandCoins} tone="accent" />}
        onPress={() => setType('income')}
      />
      <ListRow
        title={t('statement.ignore')}
        subtitle={t('statement.ignoreHint')}
        leading={<IconTile icon={CircleMinus} />}
        hasChevron={false}
        onPress={() => onChoose({ type: 'ignore' })}
      />
    </RowGroup>
  );
}
