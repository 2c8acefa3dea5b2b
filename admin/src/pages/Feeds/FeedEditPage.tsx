import { NativeSelect, Switch, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createFeed, deleteFeed, getFeed, updateFeed } from '../../api/generated';
import { zFeedWrite } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { Section } from '../../components/Section';
import { FeedStatusSection } from './FeedStatusSection';

export function FeedEditPage(): ReactElement {
  const { t } = useTranslation(['feeds', 'importResults']);

  return (
    <EditPage
      schema={zFeedWrite}
      getItem={getFeed<true>}
      createItem={createFeed}
      updateItem={updateFeed}
      deleteItem={deleteFeed}
      defaultValues={{ kind: 'news', url: '', isEnabled: true }}
      createTitle={t('create')}
      getTitle={(feed) => t('feedTitle', { kind: t(`importResults:kinds.${feed.kind}`) })}
      renderAside={(_form, feed) => feed && <FeedStatusSection feedId={feed.id} />}
    >
      {(form) => (
        <Section>
          <NativeSelect
            label={t('fields.kind')}
            data={zFeedWrite.shape.kind.options.map((value) => ({
              value,
              label: t(`importResults:kinds.${value}`),
            }))}
            {...form.getInputProps('kind')}
          />
          <TextInput type="url" label={t('fields.url')} {...form.getInputProps('url')} />
          <Text size="sm" c="dimmed">
            {t(`hints.${form.getValues().kind}`)}
          </Text>
          <Switch
            label={t('fields.isEnabled')}
            {...form.getInputProps('isEnabled', { type: 'checkbox' })}
          />
        </Section>
      )}
    </EditPage>
  );
}
