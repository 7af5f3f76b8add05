import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, type ButtonProps } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import type { SharedDownload } from '../../files';
import { useDocumentSharing } from '../hooks/useDocumentSharing';

interface ShareDocumentProps {
  label: string;
  download: SharedDownload;
}

export function ShareDocumentButton({
  label,
  download,
  icon = Share2,
  variant,
}: ShareDocumentProps & Pick<ButtonProps, 'icon' | 'variant'>): ReactElement {
  const { progressText, shareDocument } = useDocumentSharing(download);

  return (
    <Button
      label={progressText ?? label}
      icon={icon}
      variant={variant}
      isLoading={progressText !== null}
      onPress={shareDocument}
    />
  );
}

export function ShareDocumentIconButton({ label, download }: ShareDocumentProps): ReactElement {
  const colors = useThemeColors();
  const { progressText, shareDocument } = useDocumentSharing(download);

  if (progressText) {
    return (
      <ActivityIndicator
        accessible
        aria-label={progressText}
        color={colors.primary}
        className="h-11 w-11"
      />
    );
  }
  return <IconButton hasOutline icon={Share2} label={label} onPress={shareDocument} />;
}
