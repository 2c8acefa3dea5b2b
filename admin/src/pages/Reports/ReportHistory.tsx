import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusChangeRead } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { STATUS_APPEARANCES } from './appearance';

export function ReportHistory({ history }: { history: StatusChangeRead[] }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useDistrictTime();

  return (
    <>
      <Title order={3} mt="xs">
        {t('history')}
      </Title>
      <Stack component="ol" gap="sm" m={0} p={0}>
        {history.map(({ status, changedAt, note }) => (
          <Group key={status} component="li" gap="sm" wrap="nowrap" align="flex-start">
            <IconTile size={36} {...STATUS_APPEARANCES[status]} />
            <Stack gap={0} miw={0}>
              <Text size="sm" fw={500}>
                {status === 'sent' ? t('received') : t(`statuses.${status}`)}
              </Text>
              <Text size="xs" c="dimmed">
                {formatDateTime(changedAt)}
              </Text>
              {note && (
                <Text size="sm" mt={4} style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
                  {note}
                </Text>
              )}
            </Stack>
          </Group>
        ))}
      </Stack>
    </>
  );
}
