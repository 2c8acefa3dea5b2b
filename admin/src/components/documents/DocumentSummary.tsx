import { Anchor, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoWarning } from 'react-icons/io5';

import { getAdminDocumentOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ErrorAlert } from '../ErrorAlert';
import { StatusBadge } from '../StatusBadge';

const BYTES_PER_MEGABYTE = 2 ** 20;

/** A stored PDF's link and size, and whether a screen reader can read it. */
export function DocumentSummary({ documentId }: { documentId: string }): ReactElement {
  const { t, i18n } = useTranslation('documents');
  const { data: document, error } = useQuery(getAdminDocumentOptions({ path: { id: documentId } }));
  if (!document) return <ErrorAlert error={error} />;

  const megabytes = Math.max(document.byteCount / BYTES_PER_MEGABYTE, 0.1);
  const size = megabytes.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
  return (
    <Stack gap={4}>
      <Group gap="sm">
        <Anchor
          href={`/api/v1/admin/documents/${documentId}/file`}
          target="_blank"
          size="sm"
          fw={500}
        >
          {t('open')}
        </Anchor>
        <Text size="sm" c="dimmed">
          {t('pageCount', { count: document.pageCount })} · {size} MB
        </Text>
        {document.hasText ? (
          <StatusBadge label={t('hasText')} tone="green" icon={IoCheckmarkCircle} />
        ) : (
          <StatusBadge label={t('hasNoText')} tone="yellow" icon={IoWarning} />
        )}
      </Group>
      {!document.hasText && (
        <Text size="sm" c="dimmed">
          {t('hasNoTextHint')}
        </Text>
      )}
    </Stack>
  );
}
