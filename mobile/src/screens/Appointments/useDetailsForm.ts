import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { zAppointmentCreate } from '../../api/generated/zod.gen';
import { useAppointments } from '../../api/officeQueries';

const detailsSchema = zAppointmentCreate.pick({ name: true, contact: true, matter: true });

export const MAX_MATTER_LENGTH =
  detailsSchema.shape.matter.unwrap().unwrap().maxLength ?? undefined;

export type DetailsForm = UseFormReturn<
  z.input<typeof detailsSchema>,
  unknown,
  z.output<typeof detailsSchema>
>;

/** Starts with the name and contact of this device's latest appointment. */
export function useDetailsForm(): DetailsForm {
  const latestAppointment = useAppointments().data?.[0];
  return useForm({
    resolver: zodResolver(detailsSchema),
    values: {
      name: latestAppointment?.name ?? '',
      contact: latestAppointment?.contact ?? '',
      matter: '',
    },
    // The appointments can load after the user has started typing.
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
}
