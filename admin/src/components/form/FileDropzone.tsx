import { Progress, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';

import { ErrorAlert } from '../ErrorAlert';
import { IconTile } from '../IconTile';
import { useUpload, type UploadFunction } from './useUpload';

type Props<Result> = {
  label: string;
  /** The accepted formats and size, in words. */
  hint: string;
  /** The file input's `accept`. The server decides, so a dropped file of any type is sent. */
  accept: string;
  /** A function of the generated SDK whose body is `{ file }`. */
  upload: UploadFunction<Result>;
  onUploaded: (result: Result, file: File) => void;
};

export function FileDropzone<Result>(props: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const { uploadFile, isUploading, percent, error } = useUpload(props.upload, props.onUploaded);

  return (
    <>
      <Dropzone
        multiple={false}
        disabled={isUploading}
        onDrop={([file]) => file && uploadFile(file)}
        inputProps={{ accept: props.accept, 'aria-label': props.label }}
        bg="var(--card-inset)"
      >
        <Stack align="center" ta="center" gap={4} py="xs">
          <IconTile icon={IoCloudUploadOutline} />
          <Text fw={500} size="sm">
            {props.label}
          </Text>
          <Text size="xs" c="dimmed">
            {props.hint}
          </Text>
        </Stack>
      </Dropzone>
      {isUploading && <Progress value={percent} animated aria-label={t('uploading')} />}
      <ErrorAlert error={error} />
    </>
  );
}
