import { Checkbox, Table, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminAppointmentRead } from '../../api/generated';
import { getProblem } from '../../api/problems';
import { ErrorAlert } from '../../components/ErrorAlert';
import type { FormFields } from '../../components/form/useSchemaForm';
import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { formatContact } from '../../utils/formatContact';

const FIELD = 'cancelAppointmentIds';
const DEBOUNCE_MS = 300;

type AffectedListProps = {
  appointments: AdminAppointmentRead[];
  confirmedIds: string[];
  error: ReactNode;
  onChange: (confirmedIds: string[]) => void;
};

function AffectedList({
  appointments,
  confirmedIds,
  error,
  onChange,
}: AffectedListProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useDistrictTime();
  const affectedIds = appointments.map(({ id }) => id);

  if (affectedIds.length === 0) {
    return (
      <Text role="status" size="sm" c="dimmed" px="xs">
        {t('affected.none')}
      </Text>
    );
  }
  return (
    <Section title={t('affected.title', { count: affectedIds.length })}>
      <Text size="sm" c="dimmed">
        {t('affected.text')}
      </Text>
      <Checkbox
        label={t('affected.confirm')}
        error={error}
        checked={affectedIds.every((id) => confirmedIds.includes(id))}
        onChange={(event) => onChange(event.currentTarget.checked ? affectedIds : [])}
      />
      <Table
        data={{
          head: [t('fields.time'), t('fields.name'), t('fields.counter'), t('fields.contact')],
          body: appointments.map(({ start, name, counter, contact }) => [
            formatDateTime(start),
            name,
            counter.name,
            formatContact(contact),
          ]),
        }}
      />
    </Section>
  );
}

type Props<Change> = {
  form: FormFields;
  /** The form values that decide which bookings are affected. */
  change: Change;
  fetchPreview: (change: Change) => Promise<{ data: { items: AdminAppointmentRead[] } }>;
};

/** Lists the bookings that saving would cancel, and edits the form's `cancelAppointmentIds`. */
export function AffectedBookings<Change>({
  form,
  change,
  fetchPreview,
}: Props<Change>): ReactElement {
  const { value, error: saveError, onChange } = form.getInputProps(FIELD);
  const [changeKey] = useDebouncedValue(JSON.stringify(change), DEBOUNCE_MS);
  const { data, error, refetch } = useQuery({
    queryKey: ['affectedBookings', changeKey],
    queryFn: async () => (await fetchPreview(change)).data.items,
    gcTime: 0,
  });
  // An incomplete form has no preview; saving it marks the invalid fields.
  const previewError = getProblem(error)?.status === 422 ? null : error;

  // A refused save means that a booking may have arrived since the preview was loaded.
  useEffect(() => {
    if (saveError) void refetch();
  }, [saveError, refetch]);

  return (
    // The form focuses the element with this `data-path`, even before the preview has loaded.
    <div data-path={FIELD} tabIndex={-1}>
      <ErrorAlert error={previewError} />
      {data && (
        <AffectedList
          appointments={data}
          confirmedIds={value as string[]}
          error={saveError}
          onChange={onChange}
        />
      )}
    </div>
  );
}
