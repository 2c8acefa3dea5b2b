import { Input, Skeleton } from '@mantine/core';
import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';

const TiptapEditor = lazy(() => import('./TiptapEditor'));

/** The empty editor's height, with its toolbar. */
const SKELETON_HEIGHT = 267;

type Props = { label: string; value?: string; onChange: (html: string) => void; error?: ReactNode };

export function RichTextInput({ label, value = '', onChange, error }: Props): ReactElement {
  return (
    <Input.Wrapper error={error}>
      <Suspense fallback={<Skeleton h={SKELETON_HEIGHT} radius="md" aria-busy />}>
        <TiptapEditor label={label} value={value} onChange={onChange} />
      </Suspense>
    </Input.Wrapper>
  );
}
