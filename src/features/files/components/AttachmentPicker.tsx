import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/components/Card';
import { Notice } from '../../../shared/ui/components/Notice';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { ProgressBar } from '../../../shared/ui/components/ProgressBar';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { PermissionNotice } from '../../../shared/ui/states/PermissionNotice';
import type { AttachmentSource, AttachmentUpload } from '../hooks/useAttachmentUpload';

const SOURCE_ICONS = { camera: Camera, library: ImageIcon, pdf: FileText };

interface AttachmentPickerProps {
  upload: AttachmentUpload;
  sources: AttachmentSource[];
}

export function AttachmentPicker({ upload, sources }: AttachmentPickerProps): ReactElement {
  const { t } = useTranslation('files');

  if (upload.isUploading) {
    const label = t('uploading', { percentage: Math.round(upload.progress * 100) });
    return (
      <Card>
        <View className="-my-2 flex-row items-center justify-between gap-3">
          <Text color="muted-foreground" className="shrink">
            {label}
          </Text>
          <TextButton label={t('remove')} onPress={upload.discardUpload} />
        </View>
        <ProgressBar label={label} fraction={upload.progress} />
      </Card>
    );
  }

  if (upload.error) {
    return (
      <>
        <ErrorNotice error={upload.error} />
        <View className="flex-row flex-wrap gap-x-2">
          <PillButton icon={RefreshCw} label={t('retryUpload')} onPress={upload.retryUpload} />
          <PillButton label={t('remove')} onPress={upload.discardUpload} />
        </View>
      </>
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {sources.map(source => (
          <PillButton
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`sources.${source}`)}
            onPress={() => upload.pickFile(source)}
          />
        ))}
      </View>
      {upload.pickStatus === 'denied' && <PermissionNotice message={t('denied')} />}
      {upload.pickStatus === 'failed' && (
        <Notice tone="destructive" icon={CircleAlert} message={t('pickFailed')} />
      )}
    </>
  );
}
