import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { DocumentPicker } from '../../application/ports/DocumentPicker';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [{ uri, name, type }] = await pick({
        type: kind === 'pdf' ? types.pdf : types.allFiles,
      });
      return {
        status: 'picked',
        file: { uri, name: name ?? 'document', type: type ?? 'application/octet-stream' },
      };
    } catch (error) {
      const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return { status: isCancelled ? 'cancelled' : 'failed' };
    }
  },
};
