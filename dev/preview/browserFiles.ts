import type { LocalFile } from '../../src/shared/application/ports/FileStore';
import type { PhotoSource, PickResult } from '../../src/shared/application/ports/PhotoPicker';

export function pickBrowserFile(accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });

  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0] as File;
      const reader = new FileReader();
      reader.onload = () =>
        resolve({
          status: 'picked',
          file: { uri: String(reader.result), name: file.name, type: file.type },
        });
      reader.readAsDataURL(file);
    });
    input.click();
  });
}

/** The camera is denied if the browser's camera permission is. Otherwise a file stands in for it. */
export async function pickBrowserPhoto(source: PhotoSource): Promise<PickResult> {
  const isDenied =
    source === 'camera' &&
    (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
  return isDenied ? { status: 'denied' } : pickBrowserFile('image/*');
}

export async function saveBrowserFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
