import { Alert, Button, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoGitMerge } from 'react-icons/io5';
import * as z from 'zod';

import { useDistrictTime } from '../../hooks/useDistrictTime';
import type { FieldConflict } from './mergeEdits';

const zInstant = z.iso.datetime({ offset: true });
const RICH_TEXT_PATTERN = /^<(p|h\d|ul|ol|blockquote|div)>/;

function convertHtmlToText(html: string): string {
  const blocks = new DOMParser().parseFromString(html, 'text/html').body.childNodes;
  return Array.from(blocks, (block) => block.textContent).join('\n');
}

function ConflictValue({ label, value }: { label: string; value: unknown }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDistrictTime();

  function formatValue(part: unknown): string {
    if (typeof part === 'boolean') return t(part ? 'yes' : 'no');
    if (Array.isArray(part)) return part.map(formatValue).join('\n');
    if (part instanceof Object) return Object.values(part).map(formatValue).join(' · ');
    const text = String(part ?? '');
    if (zInstant.safeParse(text).success) return formatDateTime(text);
    return RICH_TEXT_PATTERN.test(text) ? convertHtmlToText(text) : text;
  }

  return (
    <div>
      <Text size="xs" fw={500} c="dimmed">
        {label}
      </Text>
      <Text style={{ whiteSpace: 'pre-wrap' }}>{formatValue(value) || '–'}</Text>
    </div>
  );
}

type Props = { conflicts: FieldConflict[]; onUseSavedValue: (conflict: FieldConflict) => void };

export function ConflictNotice({ conflicts, onUseSavedValue }: Props): ReactElement {
  const { t } = useTranslation();
  const alertRef = useRef<HTMLDivElement>(null);
  useEffect(() => alertRef.current?.focus(), []);

  return (
    <Alert
      ref={alertRef}
      tabIndex={-1}
      color="yellow"
      icon={<IoGitMerge size={20} aria-hidden />}
      title={t('conflict.title')}
    >
      <Stack gap="sm">
        {t('conflict.text')}
        {conflicts.map((conflict) => (
          <Paper key={conflict.field} p="md" radius="md">
            <SimpleGrid cols={2} mb="sm">
              <ConflictValue label={t('conflict.theirs')} value={conflict.savedValue} />
              <ConflictValue label={t('conflict.yours')} value={conflict.ownValue} />
            </SimpleGrid>
            <Button variant="default" onClick={() => onUseSavedValue(conflict)}>
              {t('conflict.useTheirs')}
            </Button>
          </Paper>
        ))}
      </Stack>
    </Alert>
  );
}
