import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadDocument, type DocumentRead } from '../../api/generated';
import { FileDropzone } from '../form/FileDropzone';

type Props = { onUploaded: (document: DocumentRead, file: File) => void };

export function PdfDropzone({ onUploaded }: Props): ReactElement {
  const { t } = useTranslation('documents');

  return (
    <FileDropzone<DocumentRead>
      label={t('choose')}
      hint={t('formats')}
      accept="application/pdf"
      upload={({ body, onUploadProgress }) => uploadDocument({ body: body.file, onUploadProgress })}
      onUploaded={onUploaded}
    />
  );
}
