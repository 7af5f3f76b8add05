export const files = {
  sources: {
    camera: 'Take photo',
    library: 'Gallery',
    pdf: 'PDF',
  },
  tapToView: 'Tap to view',
  tapToOpenPdf: 'PDF · Tap to open or share',
  uploading: 'Uploading, {{percentage}}%',
  downloading: 'Downloading, {{percentage}}%',
  uploadUnfinished: 'Let the upload finish, or remove the file.',
  retryUpload: 'Upload again',
  remove: 'Remove file',
  denied:
    "Nilayam can't use the camera or photos. You can save without one, or allow it in Settings.",
  pickFailed: "That didn't work on this phone. Try another way.",
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
