import type { ReactElement } from 'react';
import { RowGroup } from '../../../shared/ui/components/Card';
import { useRequestsQuery } from '../hooks/queries';
import { RequestRow } from './RequestRow';

/** Renders nothing unless the expense has a request that the member may read. */
export function LinkedRequestCard({ expenseId }: { expenseId: string }): ReactElement | null {
  const request = useRequestsQuery({ expenseId }).data?.[0];
  if (!request) {
    return null;
  }

  return (
    <RowGroup>
      <RequestRow request={request} />
    </RowGroup>
  );
}
