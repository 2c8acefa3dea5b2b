import { Button, Group, Stepper } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { ImportRunRead, ImportUploadRead, KindName } from '../../api/generated';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { SummaryDetails } from '../../components/imports/ImportSummary';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { FileStep } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';

const STEPS = ['file', 'mapping', 'preview', 'done'] as const;

// `upload.options` holds the user's latest choices.
type WizardState =
  | { step: 'file' }
  | { step: 'mapping' | 'preview'; upload: ImportUploadRead }
  | { step: 'done'; run: ImportRunRead };

export function WizardPage({ kind }: { kind: KindName }): ReactElement {
  const { t } = useTranslation(['imports', 'importResults']);
  const [state, setState] = useState<WizardState>({ step: 'file' });
  const upload = 'upload' in state ? state.upload : undefined;
  const restartWizard = (): void => setState({ step: 'file' });

  return (
    <Page
      title={t('wizardTitle', { kind: t(`importResults:kinds.${kind}`) })}
      subtitle={upload && t('fileSummary', { name: upload.fileName, count: upload.rowCount })}
      backTo=".."
    >
      <Stepper
        active={state.step === 'done' ? STEPS.length : STEPS.indexOf(state.step)}
        size="sm"
        maw={720}
        styles={{ stepCompletedIcon: { color: 'var(--on-primary)' } }}
      >
        {STEPS.map((step) => (
          <Stepper.Step
            key={step}
            label={t(`steps.${step}`)}
            aria-current={step === state.step ? 'step' : undefined}
          />
        ))}
      </Stepper>
      {state.step === 'file' && (
        <FileStep kind={kind} onUploaded={(upload) => setState({ step: 'mapping', upload })} />
      )}
      {state.step === 'mapping' && (
        <MappingStep
          upload={state.upload}
          onBack={restartWizard}
          onContinue={(options) =>
            setState({ step: 'preview', upload: { ...state.upload, options } })
          }
        />
      )}
      {state.step === 'preview' && (
        <PreviewStep
          upload={state.upload}
          onBack={() => setState({ ...state, step: 'mapping' })}
          onImported={(run) => setState({ step: 'done', run })}
        />
      )}
      {state.step === 'done' && (
        <div role="status">
          <Section title={t('done.title', { name: state.run.fileName })}>
            <SummaryDetails summary={state.run.summary} />
            <Group gap="xs" mt="xs">
              <Button component={Link} to=".." relative="path">
                {t('done.finish')}
              </Button>
              <Button variant="default" onClick={restartWizard}>
                {t('done.restart')}
              </Button>
            </Group>
          </Section>
        </div>
      )}
      <UnsavedChangesGuard isDirty={upload !== undefined} />
    </Page>
  );
}
