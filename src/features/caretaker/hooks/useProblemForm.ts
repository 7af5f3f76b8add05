import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../shared/application/AppDependencies';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import type { PhotoSource, PickResult } from '../../../shared/application/ports/PhotoPicker';
import { useLeaveGuard } from '../../../shared/ui/forms/useLeaveGuard';
import { useAddItem } from './useAddItem';

export interface ProblemFormModel {
  note: string;
  photo: LocalFile | undefined;
  pickStatus: PickResult['status'] | undefined;
  /** A photo alone is enough, because not every caretaker can write. */
  canSend: boolean;
  setNote: (note: string) => void;
  pickPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
  sendReport: () => void;
}

export function useProblemForm(): ProblemFormModel {
  const { t } = useTranslation('caretaker');
  const navigation = useNavigation();
  const { photoPicker } = useDependencies();
  const [note, setNote] = useState('');
  const [photo, setPhoto] = useState<LocalFile>();
  const [pickStatus, setPickStatus] = useState<PickResult['status']>();
  const mutation = useAddItem(() => navigation.dispatch(StackActions.replace('CaretakerProblems')));
  const canSend = note.trim() !== '' || photo !== undefined;
  useLeaveGuard({ isDirty: canSend, mutation });

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source);
    setPickStatus(result.status);
    if (result.status === 'picked') {
      setPhoto(result.file);
    }
  }

  return {
    note,
    photo,
    pickStatus,
    canSend,
    setNote,
    pickPhoto,
    removePhoto: () => setPhoto(undefined),
    sendReport: () =>
      mutation.submitInput({
        item: { type: 'problem', note: note.trim() || t('problem.photoOnlyNote') },
        photo,
      }),
  };
}
