import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { createNativePdf } from './pdf';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn(() => null) }));

function renderPdfView() {
  const { PdfView } = createNativePdf();
  const handlers = { onPageChange: jest.fn(), onLinkPress: jest.fn(), onError: jest.fn() };
  render(<PdfView uri="file:///issue.pdf" backgroundColor="white" {...handlers} />);
  return { handlers, pdfProps: jest.mocked(Pdf).mock.lastCall![0] };
}

test('the view opens the local file and does not trust every certificate', () => {
  const { pdfProps } = renderPdfView();

  expect(pdfProps).toMatchObject({ source: { uri: 'file:///issue.pdf' }, trustAllCerts: false });
});

test('the view forwards the page number, links and errors', () => {
  const { handlers, pdfProps } = renderPdfView();

  pdfProps.onPageChanged?.(2, 5);
  pdfProps.onPressLink?.('https://example.org');
  pdfProps.onError?.(new Error('damaged'));

  expect(handlers.onPageChange).toHaveBeenCalledWith(2);
  expect(handlers.onLinkPress).toHaveBeenCalledWith('https://example.org');
  expect(handlers.onError).toHaveBeenCalledTimes(1);
});
