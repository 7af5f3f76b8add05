import type { StaticScreenProps } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { buildFileRoute } from '../domain/buildFileRoute';
import { usePhotoQuery } from '../hooks/queries';
import { useFileSharing } from '../hooks/useFileSharing';

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{ fileId: string; title: string }>): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { fileId, title } = route.params;
  const query = usePhotoQuery(fileId, 'full');
  const fileRoute = buildFileRoute(useBuilding().id, fileId);
  const { isPending, shareDownload } = useFileSharing();
  const [isZoomed, setIsZoomed] = useState(false);

  const hasPhoto = query.data !== undefined;

  const zoomButton = (
    <IconButton
      hasOutline
      icon={isZoomed ? ZoomOut : ZoomIn}
      label={isZoomed ? t('zoomOut') : t('zoomIn')}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} action={hasPhoto && zoomButton} />}
      footer={
        hasPhoto && (
          <Button
            variant="secondary"
            icon={Share2}
            label={t('common:share')}
            isLoading={isPending}
            onPress={() => shareDownload({ route: fileRoute, baseName: title, extension: 'jpg' })}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 1 }}>
        {uri => <ZoomablePhoto uri={uri} label={title} isZoomed={isZoomed} />}
      </QueryBoundary>
    </Screen>
  );
}
