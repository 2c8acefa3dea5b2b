import { Text } from 'react-native';

import type { PdfAdapter, PdfViewProps } from '../../../mobile/src/platform/pdf';

/** Shows the file's URI. Tests raise the view's events through `viewProps`. */
export function createFakePdf() {
  const fakePdf = {
    viewProps: undefined as PdfViewProps | undefined,
    PdfView(props: PdfViewProps) {
      const recordProps = () => {
        fakePdf.viewProps = props;
      };
      return <Text ref={recordProps}>PDF {props.uri}</Text>;
    },
  };
  return fakePdf satisfies PdfAdapter;
}
