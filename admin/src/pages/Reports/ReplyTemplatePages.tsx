import { Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChatboxEllipses } from 'react-icons/io5';

import {
  createReplyTemplate,
  deleteReplyTemplate,
  getReplyTemplate,
  listReplyTemplates,
  updateReplyTemplate,
} from '../../api/generated';
import { zReplyTemplateWrite } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/Section';

export function ReplyTemplateListPage(): ReactElement {
  const { t } = useTranslation('reports');

  return (
    <ListPage
      title={t('templates.title')}
      backTo=".."
      createLabel={t('templates.create')}
      emptyIcon={IoChatboxEllipses}
      emptyText={t('templates.empty')}
      queryKey={['replyTemplates']}
      fetchPage={({ query }) => listReplyTemplates({ query: { query } })}
      renderRow={({ id, title, text }) => (
        <ListRow to={id} icon={IoChatboxEllipses} title={title} subtitle={text} />
      )}
    />
  );
}

export function ReplyTemplateEditPage(): ReactElement {
  const { t } = useTranslation('reports');

  return (
    <EditPage
      schema={zReplyTemplateWrite}
      getItem={getReplyTemplate<true>}
      createItem={createReplyTemplate}
      updateItem={updateReplyTemplate}
      deleteItem={deleteReplyTemplate}
      defaultValues={{ title: '', text: '' }}
      createTitle={t('templates.create')}
      getTitle={(template) => template.title}
    >
      {(form) => (
        <Section>
          <TextInput label={t('templates.name')} {...form.getInputProps('title')} />
          <Textarea label={t('templates.text')} {...form.getInputProps('text')} />
        </Section>
      )}
    </EditPage>
  );
}
