export type PdfAdapter = object;
