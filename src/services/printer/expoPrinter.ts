import { printToFileAsync } from 'expo-print';

import type { Printer } from './Printer';

export const expoPrinter: Printer = {
  async renderPdf(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise scale the pages' text by the system font size.
      textZoom: 100,
    });
    return uri;
  },
};
