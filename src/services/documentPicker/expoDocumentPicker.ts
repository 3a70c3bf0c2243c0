import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './DocumentPicker';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
