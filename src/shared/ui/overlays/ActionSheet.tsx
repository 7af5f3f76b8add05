import type { ReactElement } from 'react';
import { RowGroup } from '../components/Card';
import type { IconSource } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import type { Tone } from '../theme/tokens';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconSource;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {slideOut => (
        <RowGroup>
          {actions.map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              leading={<IconTile icon={action.icon} tone={action.tone ?? 'accent'} />}
              hasChevron={false}
              onPress={() => slideOut(() => runAction(action))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
