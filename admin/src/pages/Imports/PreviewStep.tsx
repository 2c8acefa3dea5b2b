import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportRunRead, type ImportUploadRead, previewImport } from '../../api/generated';
import { confirmImportMutation } from '../../api/generated/@tanstack/react-query.gen';
import { ErrorAlert } from '../../components/ErrorAlert';
import { SummaryWarnings } from '../../components/imports/ImportSummary';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { PreviewRecords } from './PreviewRecords';

type Props = {
  upload: ImportUploadRead;
  onBack: () => void;
  onImported: (run: ImportRunRead) => void;
};

export function PreviewStep({ upload, onBack, onImported }: Props): ReactElement {
  const { t, i18n } = useTranslation(['imports', 'common']);
  const [skipInvalid, setSkipInvalid] = useState(false);
  const [removeMissing, setRemoveMissing] = useState(false);
  const [overwriteEdited, setOverwriteEdited] = useState(false);
  const path = { id: upload.id };
  const options = { ...upload.options, removeMissing, overwriteEdited };
  // "static": the server reads the whole file for a preview, so only these choices repeat it.
  const previewQuery = useQuery({
    queryKey: ['importPreview', path, options, i18n.language],
    queryFn: async () => (await previewImport({ path, body: options })).data,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const confirmation = useMutation({
    ...confirmImportMutation(),
    onSuccess: onImported,
    onError: () => void previewQuery.refetch(),
  });
  const backButton = (
    <Button variant="default" disabled={confirmation.isPending} onClick={onBack}>
      {t('preview.back')}
    </Button>
  );

  return (
    <>
      <QueryBoundary query={previewQuery}>
        {(preview) => {
          const { rejectedCount = 0, keptCount = 0, missingCount = 0 } = preview.summary;
          const isBlocked = rejectedCount > 0 && !skipInvalid;
          return (
            <>
              <Section>
                <Group justify="space-between" align="flex-start">
                  <Stack gap="sm" flex="1 1 20rem">
                    <Text fw={500} role="status">
                      {rejectedCount > 0
                        ? t('preview.problems', { count: rejectedCount })
                        : t('preview.ready')}
                    </Text>
                    {rejectedCount > 0 && (
                      <Checkbox
                        label={t('preview.skipInvalid')}
                        checked={skipInvalid}
                        onChange={(event) => setSkipInvalid(event.currentTarget.checked)}
                      />
                    )}
                    {(missingCount > 0 || removeMissing) && (
                      <Checkbox
                        label={t('preview.removeMissing', { source: options.source })}
                        checked={removeMissing}
                        onChange={(event) => setRemoveMissing(event.currentTarget.checked)}
                      />
                    )}
                    {(keptCount > 0 || overwriteEdited || (removeMissing && missingCount > 0)) && (
                      <Checkbox
                        label={t('preview.overwriteEdited')}
                        checked={overwriteEdited}
                        onChange={(event) => setOverwriteEdited(event.currentTarget.checked)}
                      />
                    )}
                  </Stack>
                  <Group gap="xs">
                    {backButton}
                    <Button
                      disabled={isBlocked}
                      loading={confirmation.isPending || previewQuery.isFetching}
                      onClick={() =>
                        confirmation.mutate({
                          path,
                          body: {
                            options: { ...options, skipInvalid },
                            previewHash: preview.previewHash,
                          },
                        })
                      }
                    >
                      {t('preview.confirm')}
                    </Button>
                  </Group>
                </Group>
                <ErrorAlert error={confirmation.error} />
                <SummaryWarnings summary={preview.summary} />
              </Section>
              <PreviewRecords key={preview.previewHash} preview={preview} />
            </>
          );
        }}
      </QueryBoundary>
      {!previewQuery.data && <Group>{backButton}</Group>}
    </>
  );
}
