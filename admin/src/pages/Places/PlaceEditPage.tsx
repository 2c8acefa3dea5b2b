import {
  Checkbox,
  Group,
  NativeSelect,
  SimpleGrid,
  Switch,
  Textarea,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { createPlace, deletePlace, getAdminPlace, updatePlace } from '../../api/generated';
import { zPlaceType, zPlaceWrite, zWasteType } from '../../api/generated/zod.gen';
import { PositionFields } from '../../components/DistrictMap/PositionFields';
import { DateTimeInput } from '../../components/form/DateTimeInput';
import { EditPage } from '../../components/form/EditPage';
import { ImageFields } from '../../components/form/ImageFields';
import { Section } from '../../components/Section';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { APPEARANCE_BY_PLACE_TYPE } from './placeTypes';

type PlaceValues = z.output<typeof zPlaceWrite>;
type FieldsProps = { form: UseFormReturnType<PlaceValues> };

/** A new place has no position yet, so its first save asks for one. */
const BLANK_VALUES: Omit<PlaceValues, 'type' | 'lat' | 'lng'> = {
  name: '',
  address: '',
  isApproximate: false,
  hours: '',
  wasteTypes: [],
  wasteDescription: '',
  accessNotes: '',
  description: '',
  validFrom: '',
  validTo: '',
};

function BasicFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('places');

  return (
    <Section>
      <TextInput label={t('fields.name')} {...form.getInputProps('name')} />
      <SimpleGrid cols={{ sm: 2 }} spacing="sm">
        <NativeSelect
          label={t('fields.type')}
          data={zPlaceType.options.map((value) => ({ value, label: t(`types.${value}`) }))}
          {...form.getInputProps('type')}
        />
        <TextInput label={t('fields.address')} {...form.getInputProps('address')} />
      </SimpleGrid>
    </Section>
  );
}

function PositionSection({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('places');

  return (
    <Section title={t('sections.position')}>
      <PositionFields
        form={form}
        onPick={() => form.setFieldValue('isApproximate', false)}
        {...APPEARANCE_BY_PLACE_TYPE[form.values.type]}
      />
      <Switch
        label={t('fields.isApproximate')}
        {...form.getInputProps('isApproximate', { type: 'checkbox' })}
      />
    </Section>
  );
}

function WasteSection({ form }: FieldsProps): ReactElement | null {
  const { t } = useTranslation('places');
  const { type, wasteTypes, wasteDescription } = form.values;
  const isWastePlace = ['collection_point', 'waste_yard', 'large_container'].includes(type);
  // Values left from another type stay visible, because residents would see them too.
  if (!isWastePlace && wasteTypes.length === 0 && !wasteDescription) return null;

  return (
    <Section title={t('sections.waste')}>
      <TextInput
        label={t('fields.wasteDescription')}
        description={t('hints.wasteDescription')}
        {...form.getInputProps('wasteDescription')}
      />
      <Checkbox.Group label={t('fields.wasteTypes')} {...form.getInputProps('wasteTypes')}>
        <Group gap="sm" mt="xs">
          {zWasteType.options.map((value) => (
            <Checkbox key={value} value={value} label={t(`wasteTypes.${value}`)} />
          ))}
        </Group>
      </Checkbox.Group>
    </Section>
  );
}

function AvailabilitySection({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('places');
  const { type, validFrom, validTo, hours } = form.values;
  const isContainer = type === 'large_container';

  return (
    <Section title={t('sections.availability')}>
      {(isContainer || validFrom || validTo) && (
        <>
          <DateTimeInput label={t('fields.validFrom')} {...form.getInputProps('validFrom')} />
          <DateTimeInput
            label={t('fields.validTo')}
            description={t('hints.validTo')}
            {...form.getInputProps('validTo')}
          />
        </>
      )}
      {(!isContainer || hours) && (
        <Textarea label={t('fields.hours')} minRows={1} {...form.getInputProps('hours')} />
      )}
      <Textarea
        label={t('fields.accessNotes')}
        minRows={1}
        {...form.getInputProps('accessNotes')}
      />
    </Section>
  );
}

export function PlaceEditPage(): ReactElement {
  const { t } = useTranslation('places');
  const [type = 'collection_point'] = useSearchParameter('type', zPlaceType.options);

  return (
    <EditPage
      schema={zPlaceWrite}
      getItem={getAdminPlace<true>}
      createItem={createPlace}
      updateItem={updatePlace}
      deleteItem={deletePlace}
      defaultValues={{ ...BLANK_VALUES, type } as PlaceValues}
      createTitle={t(type === 'large_container' ? 'createContainer' : 'create')}
      getTitle={(place) => place.name}
      renderAside={(form) => (
        <>
          <AvailabilitySection form={form} />
          <WasteSection form={form} />
          <ImageFields form={form} urlField="photoUrl" descriptionField="photoDescription" />
        </>
      )}
    >
      {(form) => (
        <>
          <BasicFields form={form} />
          <PositionSection form={form} />
          <Section>
            <Textarea label={t('fields.description')} {...form.getInputProps('description')} />
          </Section>
        </>
      )}
    </EditPage>
  );
}
