import type { ReactElement } from 'react';
import type { IconSource } from '../../../shared/ui/components/Icon';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import type { Tone } from '../../../shared/ui/theme/tokens';

interface SettingRowProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function SettingRow({ icon, tone = 'accent', ...rowProps }: SettingRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tone={tone} />} />;
}
