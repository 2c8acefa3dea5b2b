import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createNotice, deleteNotice, getAdminNotice, updateNotice } from '../../api/generated';
import { zNoticeWrite } from '../../api/generated/zod.gen';
import { DepartmentSelect } from '../../components/form/DepartmentSelect';
import { EditPage } from '../../components/form/EditPage';
import { getPublishingDefaults, PublishingFields } from '../../components/publishing';
import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { AttachmentFields } from './AttachmentFields';

export function NoticeEditPage(): ReactElement {
  const { t } = useTranslation('notices');
  const { getToday } = useDistrictTime();

  return (
    <EditPage
      schema={zNoticeWrite}
      getItem={getAdminNotice<true>}
      createItem={createNotice}
      updateItem={updateNotice}
      deleteItem={deleteNotice}
      defaultValues={{
        title: '',
        postedAt: getToday(),
        attachments: [],
        ...getPublishingDefaults(),
      }}
      createTitle={t('create')}
      getTitle={(notice) => notice.title}
      renderAside={(form) => <PublishingFields form={form} />}
    >
      {(form) => (
        <>
          <Section>
            <Textarea label={t('fields.title')} minRows={1} {...form.getInputProps('title')} />
            <SimpleGrid cols={{ sm: 2 }} spacing="sm">
              <DepartmentSelect {...form.getInputProps('departmentId')} />
              <TextInput
                label={t('fields.referenceNumber')}
                {...form.getInputProps('referenceNumber')}
              />
              <TextInput
                type="date"
                label={t('fields.postedAt')}
                {...form.getInputProps('postedAt')}
              />
              <TextInput
                type="date"
                label={t('fields.removeAt')}
                description={t('fields.removeAtHint')}
                {...form.getInputProps('removeAt')}
              />
            </SimpleGrid>
          </Section>
          <AttachmentFields form={form} />
        </>
      )}
    </EditPage>
  );
}
