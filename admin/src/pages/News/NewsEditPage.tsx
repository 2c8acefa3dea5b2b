import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createNewsItem,
  deleteNewsItem,
  getAdminNewsItem,
  updateNewsItem,
} from '../../api/generated';
import { zNewsItemWrite, zNewsSource } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { ImageFields } from '../../components/form/ImageFields';
import { RichTextInput } from '../../components/form/RichTextInput';
import { getPublishingDefaults, PublishingFields } from '../../components/publishing';
import { Section } from '../../components/Section';

export function NewsEditPage(): ReactElement {
  const { t } = useTranslation('news');

  return (
    <EditPage
      schema={zNewsItemWrite}
      getItem={getAdminNewsItem<true>}
      createItem={createNewsItem}
      updateItem={updateNewsItem}
      deleteItem={deleteNewsItem}
      defaultValues={{ title: '', body: '', source: 'district', ...getPublishingDefaults() }}
      createTitle={t('create')}
      getTitle={(newsItem) => newsItem.title}
      renderAside={(form) => (
        <>
          <PublishingFields form={form} />
          <ImageFields form={form} />
        </>
      )}
    >
      {(form) => (
        <Section>
          <TextInput label={t('fields.title')} {...form.getInputProps('title')} />
          <RichTextInput label={t('fields.body')} {...form.getInputProps('body')} />
          <SimpleGrid cols={{ sm: 2 }} spacing="sm">
            <NativeSelect
              label={t('fields.source')}
              data={zNewsSource.options.map((value) => ({ value, label: t(`sources.${value}`) }))}
              {...form.getInputProps('source')}
            />
            <TextInput
              type="url"
              label={t('fields.sourceUrl')}
              {...form.getInputProps('sourceUrl')}
            />
          </SimpleGrid>
        </Section>
      )}
    </EditPage>
  );
}
