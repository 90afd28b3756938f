import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../DocumentPicker';

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({
        type: [types.csv, types.xlsx, types.plainText].flat(),
      });
      const name = file.name ?? 'register';
      const type = file.type ?? 'application/octet-stream';
      return {
        name,
        sizeBytes: file.size,
        uploadPart: {uri: file.uri, name, type},
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
