import { TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStreet, deleteStreet, getAdminStreet, updateStreet } from '../../api/generated';
import { zStreetWrite } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { Section } from '../../components/Section';
import { GeometryEditor } from './GeometryEditor';

export function StreetEditPage(): ReactElement {
  const { t } = useTranslation('streets');

  return (
    <EditPage
      schema={zStreetWrite}
      getItem={getAdminStreet<true>}
      createItem={createStreet}
      updateItem={updateStreet}
      deleteItem={deleteStreet}
      defaultValues={{ name: '', geometry: null }}
      createTitle={t('create')}
      getTitle={(street) => street.name}
    >
      {(form, street) => (
        <>
          <Section>
            <TextInput
              label={t('name')}
              description={street && t('renameHint')}
              {...form.getInputProps('name')}
            />
          </Section>
          <GeometryEditor
            geometry={form.values.geometry ?? null}
            onChange={(geometry) => form.setFieldValue('geometry', geometry)}
          />
        </>
      )}
    </EditPage>
  );
}
