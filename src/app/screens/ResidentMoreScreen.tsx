import type { ReactElement } from 'react';
import { MoreMenu } from './MoreMenu';

export function ResidentMoreScreen(): ReactElement {
  return <MoreMenu sections={[]} />;
}
