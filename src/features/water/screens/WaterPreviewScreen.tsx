import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WaterPreview } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { BlockedFlatsNotice } from '../components/BlockedFlatsNotice';
import { PreviewSummary } from '../components/PreviewSummary';
import { ShareRow } from '../components/ShareRow';
import { useWaterPreviewQuery, type WaterCost } from '../hooks/queries';
import { usePostWaterBill } from '../hooks/usePostWaterBill';

/** Shown when a reading became invalid after the admin opened the preview. */
function BlockedPreview({ preview }: { preview: WaterPreview }): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();

  return (
    <Screen
      header={<ScreenHeader title={t('preview.title')} />}
      footer={<Button label={t('preview.fixReadings')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <BlockedFlatsNotice
          flats={preview.blockedFlats.map(({ flatLabel, reason }) => ({
            flatLabel,
            blockReason: reason,
          }))}
        />
      </ScrollContent>
    </Screen>
  );
}

function PostablePreview({
  cost,
  preview,
}: {
  cost: WaterCost;
  preview: WaterPreview;
}): ReactElement {
  const { t } = useTranslation('water');
  const form = usePostWaterBill(cost, preview.previewHash);

  return (
    <FormScreen
      hasOwnScrolling
      title={t('preview.title')}
      form={form}
      submitLabel={t('preview.post')}
      offlineMessage={t('offline')}
    >
      <CardList
        header={<PreviewSummary cost={cost} preview={preview} form={form} />}
        items={preview.shares}
        getKey={share => share.flatId}
        renderRow={share => <ShareRow share={share} isPossibleLeak={share.isPossibleLeak} />}
      />
    </FormScreen>
  );
}

export function WaterPreviewScreen({ route }: StaticScreenProps<WaterCost>): ReactElement {
  const { t } = useTranslation('water');
  const query = useWaterPreviewQuery(route.params);

  return (
    <FormLoader title={t('preview.title')} query={query} offlineMessage={t('offline')}>
      {preview =>
        preview.blockedFlats.length > 0 ? (
          <BlockedPreview preview={preview} />
        ) : (
          <PostablePreview cost={route.params} preview={preview} />
        )
      }
    </FormLoader>
  );
}
