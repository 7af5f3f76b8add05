import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { Chip } from '../../../shared/ui/components/Chip';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { CheckTile } from '../components/CheckTile';
import { PURPOSE_ILLUSTRATIONS, PURPOSES } from '../components/illustrations';
import { LargeButton } from '../components/LargeButton';
import { LargeField } from '../components/LargeField';
import { TileGrid } from '../components/TileGrid';
import { useVisitorForm } from '../hooks/useVisitorForm';

export function AddVisitorScreen({
  route,
}: StaticScreenProps<{ flatId: string; flatLabel: string }>): ReactElement {
  const { t } = useTranslation(['caretaker', 'common']);
  const { flatId, flatLabel } = route.params;
  const form = useVisitorForm(flatId);
  const title = t('visitors.whoCame', { flatLabel });

  return (
    <Screen
      header={<CaretakerHeader title={title} />}
      footer={
        <LargeButton
          label={t('common:save')}
          icon={Check}
          isDisabled={!form.purpose}
          onPress={form.saveVisitor}
        />
      }
    >
      <ScrollContent>
        <View role="radiogroup" aria-label={title}>
          <TileGrid>
            {PURPOSES.map(purpose => (
              <CheckTile
                key={purpose}
                role="radio"
                label={t(`visitors.purposes.${purpose}`)}
                illustration={PURPOSE_ILLUSTRATIONS[purpose]}
                illustrationWidth={76}
                isChecked={purpose === form.purpose}
                onPress={() => form.setPurpose(purpose)}
              />
            ))}
          </TileGrid>
        </View>
        <LargeField
          label={t('visitors.name')}
          value={form.name}
          maxLength={LIMITS.maxNameLength}
          onChange={form.setName}
        />
        {form.suggestedNames.length > 0 && (
          <View
            role="radiogroup"
            aria-label={t('visitors.recentNames')}
            className="flex-row flex-wrap gap-2"
          >
            {form.suggestedNames.map(name => (
              <Chip
                key={name}
                isLarge
                label={name}
                isSelected={name === form.name}
                onPress={() => form.setName(name === form.name ? '' : name)}
              />
            ))}
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}
