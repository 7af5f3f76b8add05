import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export { AttachmentField } from './components/AttachmentField';
export { AttachmentRow } from './components/AttachmentRow';
export { useFileSharing, type FileSharing, type SharedDownload } from './hooks/useFileSharing';

export const FILE_SCREENS = { PhotoViewer: PhotoViewerScreen };
