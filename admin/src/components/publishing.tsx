import { Switch } from '@mantine/core';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoCreate, IoTime } from 'react-icons/io5';

import type { PublishingStatus } from '../api/generated';
import { zPublishingStatus } from '../api/generated/zod.gen';
import { DateTimeInput } from './form/DateTimeInput';
import type { FormFields } from './form/useSchemaForm';
import { FilterChips } from './list/FilterChips';
import { Section } from './Section';
import { StatusBadge } from './StatusBadge';

type Publishable = { isDraft: boolean; publishedAt: string };

const BADGE_STYLES = {
  draft: { tone: 'gray', icon: IoCreate },
  scheduled: { tone: 'blue', icon: IoTime },
  published: { tone: 'green', icon: IoCheckmarkCircle },
} as const;

function getPublishingStatus({ isDraft, publishedAt }: Publishable): PublishingStatus {
  if (isDraft) return 'draft';
  return new Date(publishedAt) > new Date() ? 'scheduled' : 'published';
}

export function getPublishingDefaults(): Publishable & { notifyResidents: boolean } {
  return { isDraft: false, publishedAt: new Date().toISOString(), notifyResidents: false };
}

export function PublishingBadge({ item }: { item: Publishable }): ReactElement {
  const { t } = useTranslation();
  const status = getPublishingStatus(item);
  return <StatusBadge label={t(`publishing.${status}`)} {...BADGE_STYLES[status]} />;
}

export function PublishingFilter(props: {
  value: PublishingStatus | undefined;
  onChange: (value: PublishingStatus | undefined) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = zPublishingStatus.options.map((value) => ({
    value,
    label: t(`publishing.${value}`),
  }));
  return <FilterChips {...props} options={[{ value: undefined, label: t('all') }, ...options]} />;
}

export function PublishingFields(props: { form: FormFields; canNotify?: boolean }): ReactElement {
  const { form, canNotify = true } = props;
  const { t } = useTranslation();
  const draftProps = form.getInputProps('isDraft', { type: 'checkbox' });
  const publishedAtProps = form.getInputProps('publishedAt');
  const [wasDraft] = useState<boolean>(draftProps.checked);

  function changeDraft(event: ChangeEvent<HTMLInputElement>): void {
    draftProps.onChange(event);
    // A draft from last week would otherwise be published below this week's items.
    if (wasDraft && !event.currentTarget.checked && new Date(publishedAtProps.value) < new Date()) {
      publishedAtProps.onChange(new Date().toISOString());
    }
  }

  return (
    <Section title={t('publishing.title')}>
      <DateTimeInput
        label={t('publishing.publishedAt')}
        description={t('publishing.publishedAtHint')}
        {...publishedAtProps}
      />
      <Switch
        label={t('publishing.isDraft')}
        description={t('publishing.isDraftHint')}
        {...draftProps}
        onChange={changeDraft}
      />
      {canNotify && (
        <Switch
          label={t('publishing.notifyResidents')}
          description={t('publishing.notifyResidentsHint')}
          {...form.getInputProps('notifyResidents', { type: 'checkbox' })}
        />
      )}
    </Section>
  );
}
