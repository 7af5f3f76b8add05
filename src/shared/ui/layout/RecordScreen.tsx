import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../components/IconButton';
import { QueryBoundary } from '../states/QueryBoundary';
import type { QueryState } from '../states/QueryState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface RecordScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  editLabel: string;
  canEdit: boolean;
  onEdit: (record: Data) => void;
  children: (record: Data) => ReactNode;
}

/** The detail screen of one record, with an edit button in its header. */
export function RecordScreen<Data>({
  title,
  query,
  editLabel,
  canEdit,
  onEdit,
  children,
}: RecordScreenProps<Data>): ReactElement {
  const { data } = query;
  const editButton = canEdit && data !== undefined && (
    <IconButton hasOutline icon={Pencil} label={editLabel} onPress={() => onEdit(data)} />
  );

  return (
    <Screen header={<ScreenHeader title={title} action={editButton} />}>
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 2 }}>
        {record => <ScrollContent canRefresh>{children(record)}</ScrollContent>}
      </QueryBoundary>
    </Screen>
  );
}
