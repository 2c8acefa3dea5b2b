import { useMutation } from '@tanstack/react-query';
import type { AxiosProgressEvent } from 'axios';
import { useState } from 'react';

export const UPLOAD_MUTATION_KEY = ['upload'];

export type UploadFunction<Result> = (options: {
  body: { file: File };
  onUploadProgress: (event: AxiosProgressEvent) => void;
}) => Promise<{ data: Result }>;

type Upload = {
  uploadFile: (file: File) => void;
  isUploading: boolean;
  percent: number;
  error: unknown;
};

export function useUpload<Result>(
  upload: UploadFunction<Result>,
  onUploaded: (result: Result, file: File) => void,
): Upload {
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: File) =>
      upload({
        body: { file },
        onUploadProgress: (event) => setPercent(Math.round((event.progress ?? 0) * 100)),
      }),
    onMutate: () => setPercent(0),
    onSuccess: (response, file) => onUploaded(response.data, file),
    onError: undefined,
  });

  return {
    uploadFile: mutation.mutate,
    isUploading: mutation.isPending,
    percent,
    error: mutation.error,
  };
}
