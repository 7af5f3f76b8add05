import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { matchesSearch } from '../../../shared/domain/search';
import { trimToNull } from '../../../shared/domain/text';
import type { VisitorPurpose } from '../../../shared/infrastructure/api/generated';
import { useLeaveGuard } from '../../../shared/ui/forms/useLeaveGuard';
import { useAddItem } from './useAddItem';
import { useCaretakerView } from './useCaretakerView';

const MAX_SUGGESTION_COUNT = 6;

interface VisitorFormModel {
  purpose: VisitorPurpose | null;
  name: string;
  suggestedNames: string[];
  setPurpose: (purpose: VisitorPurpose) => void;
  setName: (name: string) => void;
  saveVisitor: () => void;
}

export function useVisitorForm(flatId: string): VisitorFormModel {
  const navigation = useNavigation();
  const { recentVisitors } = useCaretakerView();
  const [purpose, setPurpose] = useState<VisitorPurpose | null>(null);
  const [name, setName] = useState('');
  const mutation = useAddItem(() =>
    navigation.dispatch(StackActions.replace('CaretakerVisitorLog')),
  );
  useLeaveGuard({ isDirty: name.trim() !== '', mutation });

  const matchingNames = recentVisitors
    .filter(
      visitor => (!purpose || visitor.purpose === purpose) && matchesSearch(name, [visitor.name]),
    )
    .map(visitor => visitor.name);

  function saveVisitor(): void {
    if (purpose) {
      mutation.submitInput({ item: { type: 'visitor', flatId, purpose, name: trimToNull(name) } });
    }
  }

  return {
    purpose,
    name,
    suggestedNames: [...new Set(matchingNames)].slice(0, MAX_SUGGESTION_COUNT),
    setPurpose,
    setName,
    saveVisitor,
  };
}
