import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { WaterPreview } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { SegmentedControl } from '../../../shared/ui/components/SegmentedControl';
import { Field } from '../../../shared/ui/forms/Field';
import type { WaterCost } from '../hooks/queries';
import type { PostWaterBillForm } from '../hooks/usePostWaterBill';
import { BillSummaryCard } from './BillSummaryCard';

interface PreviewSummaryProps {
  cost: WaterCost;
  preview: WaterPreview;
  form: PostWaterBillForm;
}

export function PreviewSummary({ cost, preview, form }: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const leakCount = preview.shares.filter(share => share.isPossibleLeak).length;

  return (
    <View>
      <View className="gap-3">
        <BillSummaryCard bill={{ ...cost, ...preview, flatCount: preview.shares.length }} />
        {leakCount > 0 && (
          <Notice
            tone="warning"
            icon={Droplet}
            message={t('preview.leaks', { count: leakCount })}
          />
        )}
        {form.billingMonths.length > 1 && (
          <Field label={t('preview.billingMonth')}>
            <SegmentedControl
              label={t('preview.billingMonth')}
              options={form.billingMonths.map(month => ({
                value: month,
                label: formatDate(month, 'shortMonthYear'),
              }))}
              value={form.billingMonth}
              onChange={form.setBillingMonth}
            />
          </Field>
        )}
      </View>
      <SectionHeader title={t('bill.shares')} />
    </View>
  );
}
