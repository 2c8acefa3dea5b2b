import type { ComponentType } from 'react';

export type PdfViewProps = {
  /** A local file of the downloads adapter. */
  uri: string;
  backgroundColor: string;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onLinkPress: (url: string) => void;
  onError: () => void;
};

export type PdfAdapter = {
  /** Fills its parent with scrollable, zoomable pages. */
  PdfView: ComponentType<PdfViewProps>;
};
