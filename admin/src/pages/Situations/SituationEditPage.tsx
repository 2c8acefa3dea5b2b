import { Autocomplete, NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createSituation,
  deleteSituation,
  getAdminSituation,
  updateSituation,
} from '../../api/generated';
import { listSituationCategoriesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { zLifeSituationWrite, zSituationIcon } from '../../api/generated/zod.gen';
import { DepartmentSelect } from '../../components/form/DepartmentSelect';
import { EditPage } from '../../components/form/EditPage';
import { PublishingFields } from '../../components/publishing';
import { Section } from '../../components/Section';
import { TextListFields } from './TextListFields';

export function SituationEditPage(): ReactElement {
  const { t } = useTranslation('situations');
  const categoriesQuery = useQuery(listSituationCategoriesOptions());

  return (
    <EditPage
      schema={zLifeSituationWrite}
      getItem={getAdminSituation<true>}
      createItem={createSituation}
      updateItem={updateSituation}
      deleteItem={deleteSituation}
      defaultValues={{
        title: '',
        category: '',
        icon: 'other',
        steps: [''],
        documents: [],
        isDraft: false,
        publishedAt: new Date().toISOString(),
      }}
      createTitle={t('create')}
      getTitle={(situation) => situation.title}
      renderAside={(form) => (
        <>
          <PublishingFields form={form} canNotify={false} />
          <Section>
            <Autocomplete
              label={t('fields.category')}
              description={t('fields.categoryHint')}
              data={categoriesQuery.data?.items}
              {...form.getInputProps('category')}
            />
            <NativeSelect
              label={t('fields.icon')}
              data={zSituationIcon.options.map((value) => ({ value, label: t(`icons.${value}`) }))}
              {...form.getInputProps('icon')}
            />
            <DepartmentSelect {...form.getInputProps('departmentId')} />
          </Section>
        </>
      )}
    >
      {(form) => (
        <>
          <Section>
            <TextInput label={t('fields.title')} {...form.getInputProps('title')} />
            <TextInput label={t('fields.summary')} {...form.getInputProps('summary')} />
            <Textarea
              label={t('fields.feesText')}
              minRows={1}
              {...form.getInputProps('feesText')}
            />
          </Section>
          <TextListFields form={form} field="steps" />
          <TextListFields form={form} field="documents" />
        </>
      )}
    </EditPage>
  );
}
