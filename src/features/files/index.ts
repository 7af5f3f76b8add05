import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export { AttachmentField } from './components/AttachmentField';
export { AttachmentRow } from './components/AttachmentRow';
export { buildFileRoute } from './domain/buildFileRoute';
export { useFileSharing, type SharedDownload } from './hooks/useFileSharing';

export const FILE_SCREENS = { PhotoViewer: PhotoViewerScreen };
