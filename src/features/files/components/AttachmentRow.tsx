import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { buildFileRoute } from '../domain/buildFileRoute';
import { useFileMetadataQuery, usePhotoQuery } from '../hooks/queries';
import { useFileSharing } from '../hooks/useFileSharing';

interface AttachmentRowProps {
  fileId: string;
  title: string;
  hasChevron?: boolean;
}

function PhotoRow({ fileId, ...rowProps }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const { data: uri } = usePhotoQuery(fileId, 'thumbnail');

  const thumbnail = uri && (
    <View className="h-10 w-10 overflow-hidden rounded-xl border border-border">
      <Image source={{ uri }} className="flex-1" />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      subtitle={t('tapToView')}
      leading={thumbnail || <IconTile icon={ImageIcon} />}
      onPress={() => navigation.navigate('PhotoViewer', { fileId, title: rowProps.title })}
    />
  );
}

function PdfRow({ fileId, ...rowProps }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation('files');
  const route = buildFileRoute(useBuilding().id, fileId);
  const { isPending, progress, shareDownload } = useFileSharing();

  return (
    <ListRow
      {...rowProps}
      subtitle={
        isPending ? t('downloading', { percentage: Math.round(progress * 100) }) : t('tapToOpenPdf')
      }
      leading={<IconTile icon={FileText} />}
      onPress={() => shareDownload({ route, baseName: rowProps.title, extension: 'pdf' })}
    />
  );
}

/** A row that opens a photo in the viewer, or a PDF in the share sheet. */
export function AttachmentRow(props: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: file, error, refetch } = useFileMetadataQuery(props.fileId);

  if (!file) {
    return (
      <ListRow
        title={props.title}
        subtitle={error ? getErrorMessage(error) : t('loading')}
        leading={<IconTile icon={Paperclip} />}
        hasChevron={false}
        onPress={error ? refetch : undefined}
      />
    );
  }
  return file.contentType === 'application/pdf' ? <PdfRow {...props} /> : <PhotoRow {...props} />;
}
