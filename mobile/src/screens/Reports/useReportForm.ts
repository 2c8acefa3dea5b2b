import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { zReportUpload } from '../../api/generated/zod.gen';
import {
  deleteLocalReport,
  EMPTY_DRAFT,
  findLocalReport,
  findUnfinishedDraft,
  type ReportDraft,
  saveReportDraft,
} from '../../storage/localReportStore';
import { isValidContact } from '../../utils/contact';

function isCompleteLocation(value: unknown): boolean {
  const location = value as ReportDraft['location'];
  return Boolean(location?.position ?? location?.address?.trim());
}

// A queued report meets the server's validation much later, so everything is checked here first.
const draftSchema = z.object({
  category: z.custom<ReportDraft['category']>(Boolean, {
    error: () => i18next.t('reports.form.categoryRequired'),
  }),
  photoPaths: z.array(z.string()),
  location: z.custom<ReportDraft['location']>(isCompleteLocation, {
    error: () => i18next.t('reports.form.locationRequired'),
  }),
  description: z.string().trim().pipe(zReportUpload.shape.description),
  contact: z
    .string()
    .trim()
    .refine((contact) => contact === '' || isValidContact(contact), {
      error: () => i18next.t('reports.form.contactInvalid'),
    }),
});

function isEmptyDraft({ photoPaths, location, ...fields }: ReportDraft): boolean {
  const hasFieldValue = Object.values(fields).some(Boolean);
  return !hasFieldValue && photoPaths.length === 0 && !isCompleteLocation(location);
}

function resolveLocalId(requestedId: string | undefined): string {
  const requestedReport = requestedId === undefined ? undefined : findLocalReport(requestedId);
  const report = requestedReport?.status === 'draft' ? requestedReport : findUnfinishedDraft();
  return report?.localId ?? randomUUID();
}

/** A form on the draft `requestedId`, the unfinished draft or a new one. Each change is saved. */
export function useReportForm(requestedId: string | undefined): {
  form: UseFormReturn<ReportDraft>;
  localId: string;
} {
  const [localId] = useState(() => resolveLocalId(requestedId));
  const form = useForm<ReportDraft>({
    resolver: zodResolver(draftSchema),
    defaultValues: findLocalReport(localId)?.draft ?? EMPTY_DRAFT,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, type }) {
          // Other events, such as a blur after submitting, would bring a sent report back.
          if (type !== 'change') return;
          if (isEmptyDraft(values)) void deleteLocalReport(localId);
          else saveReportDraft(localId, { ...values });
        },
      }),
    [form, localId],
  );

  return { form, localId };
}
