import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfAdapter, PdfViewProps } from '../pdf';

const FIT_WIDTH = 0;
const MAX_ZOOM = 6;

function PdfView({
  uri,
  backgroundColor,
  onPageChange,
  onLinkPress,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      // The default is an untranslated percentage, although the file is already local.
      renderActivityIndicator={() => <></>}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onPressLink={onLinkPress}
      onError={() => onError()}
      style={{ flex: 1, backgroundColor }}
    />
  );
}

export function createNativePdf(): PdfAdapter {
  return { PdfView };
}
