import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AuditEntity } from '../../../shared/infrastructure/api/generated';
import { Dropdown } from '../../../shared/ui/components/Dropdown';
import { useAuditActorsQuery, type AuditFilter } from '../hooks/queries';

const ENTITIES: AuditEntity[] = [
  'payment',
  'expense',
  'income',
  'due',
  'rate',
  'levy',
  'reading',
  'water_bill',
  'flat',
  'membership',
  'contract',
  'vendor',
  'settings',
];

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation('audit');
  const actors = useAuditActorsQuery().data ?? [];
  const entityOptions = ENTITIES.map(entity => ({ value: entity, label: t(`entities.${entity}`) }));
  const actorOptions = actors.map(({ id, name }) => ({
    value: id,
    label: name ?? t('unnamedUser'),
  }));

  return (
    <View className="flex-row flex-wrap gap-2 px-5 pb-3">
      <Dropdown
        label={t('log.recordType')}
        options={[{ value: undefined, label: t('log.allRecords') }, ...entityOptions]}
        value={filter.entity}
        onChange={entity => onChange({ ...filter, entity })}
      />
      <Dropdown
        label={t('log.person')}
        options={[{ value: undefined, label: t('log.everyone') }, ...actorOptions]}
        value={filter.byUser}
        onChange={byUser => onChange({ ...filter, byUser })}
      />
    </View>
  );
}
