import { useEffect, useEffectEvent, useState } from 'react';

import type { PdfAdapter, PdfViewProps } from '../../../mobile/src/platform/pdf';
import { readDownloadedFile } from './downloads';

/** The browser's own viewer, which does not report the current page. */
function PdfView({ uri, onError }: PdfViewProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const pendingUrl = readDownloadedFile(uri).then((content) => URL.createObjectURL(content));
    pendingUrl.then(setObjectUrl, () => reportError());
    return () => void pendingUrl.then(URL.revokeObjectURL, () => undefined);
  }, [uri]);

  if (!objectUrl) return null;
  return (
    <iframe title="PDF" src={`${objectUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}

export function createPreviewPdf(): PdfAdapter {
  return { PdfView };
}
