import { printToFileAsync } from 'expo-print';

import { expoPrinter } from './expoPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('renders the page size and margins at a fixed text size', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///1.pdf', numberOfPages: 1 });

  const uri = await expoPrinter.renderPdf('<p>nana</p>', { width: 595, height: 842, margin: 40 });

  expect(uri).toBe('file:///1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>nana</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});
