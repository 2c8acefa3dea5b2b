import { Radio, Stack, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeReport, type AdminReport } from '../../api/generated';
import { zReportMerge } from '../../api/generated/zod.gen';
import { FormDialog } from '../../components/form/FormDialog';

type Props = { report: AdminReport; onClose: () => void };

export function MergeDialog({ report, onClose }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const candidates = report.possibleDuplicates;

  return (
    <FormDialog
      title={t('merging.title', { id: report.id })}
      schema={zReportMerge}
      initialValues={{ originalId: candidates[0]?.id ?? '' }}
      onSubmit={(body) => mergeReport({ path: { id: report.id }, body })}
      submitLabel={t('merging.submit')}
      successMessage={t('merging.done')}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text c="dimmed">{t('merging.text')}</Text>
          {candidates.length > 0 && (
            <Stack gap="sm" my="xs" role="radiogroup" aria-label={t('merging.nearby')}>
              {candidates.map((candidate) => (
                <Radio
                  key={candidate.id}
                  name="candidate"
                  label={[
                    candidate.id,
                    t(`statuses.${candidate.status}`),
                    t('merging.distance', { meters: candidate.distanceMeters }),
                  ].join(' · ')}
                  description={candidate.description}
                  checked={form.values.originalId === candidate.id}
                  onChange={() => form.setFieldValue('originalId', candidate.id)}
                />
              ))}
            </Stack>
          )}
          <TextInput label={t('merging.originalId')} {...form.getInputProps('originalId')} />
        </>
      )}
    </FormDialog>
  );
}
