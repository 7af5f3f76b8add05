import type { ReactElement } from 'react';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryPlaceholder } from '../states/QueryPlaceholder';
import type { QueryState } from '../states/QueryState';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Says which action needs a connection. */
  offlineMessage?: string;
  children: (data: Data) => ReactElement;
}

/** Renders a form screen once the record that its initial values come from has loaded. */
export function FormLoader<Data>({
  title,
  query,
  offlineMessage,
  children,
}: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <QueryPlaceholder
          query={query}
          offlineMessage={offlineMessage}
          skeleton={{ hasSummary: true, rowCount: 3 }}
        />
      </ScrollContent>
    </Screen>
  );
}
