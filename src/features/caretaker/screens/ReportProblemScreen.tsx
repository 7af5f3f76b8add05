import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { CommonProblems } from '../components/CommonProblems';
import { LargeButton } from '../components/LargeButton';
import { LargeField } from '../components/LargeField';
import { LargeRow } from '../components/LargeRow';
import { ProblemPhotoField } from '../components/ProblemPhotoField';
import { useCaretakerView } from '../hooks/useCaretakerView';
import { useProblemForm } from '../hooks/useProblemForm';

export function ReportProblemScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const navigation = useNavigation();
  const { problems } = useCaretakerView();
  const form = useProblemForm();

  return (
    <Screen
      header={<CaretakerHeader title={t('problem.title')} />}
      footer={
        <LargeButton
          label={t('problem.send')}
          icon={Send}
          isDisabled={!form.canSend}
          onPress={form.sendReport}
        />
      }
    >
      <ScrollContent>
        {problems.length > 0 && (
          <LargeRow
            icon={ClipboardList}
            label={t('problem.listTitle')}
            count={problems.length}
            onPress={() => navigation.navigate('CaretakerProblems')}
          />
        )}
        <ProblemPhotoField form={form} />
        <LargeField
          isMultiline
          label={t('problem.note')}
          value={form.note}
          maxLength={LIMITS.maxNoteLength}
          onChange={form.setNote}
        />
        <CommonProblems note={form.note} onSelect={form.setNote} />
      </ScrollContent>
    </Screen>
  );
}
