import { Anchor, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoBusinessOutline,
  IoCallOutline,
  IoLocationOutline,
  IoMailOutline,
  IoPeopleOutline,
} from 'react-icons/io5';

import type { AdminReport } from '../../api/generated';
import { formatContact } from '../../utils/formatContact';
import { joinDetails } from '../../utils/joinDetails';

type FactProps = { icon: IconType; children: ReactNode };

export function FactRow({ icon: Icon, children }: FactProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap" c="dimmed">
      <Icon size={16} style={{ flex: 'none' }} aria-hidden />
      <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
        {children}
      </Text>
    </Group>
  );
}

function ContactRow({ contact }: { contact: string }): ReactElement {
  const isEmailAddress = contact.includes('@');
  // Encoded, so that an address cannot add recipients or a body to the mailto URL.
  const mailUrl = `mailto:${contact.split('@').map(encodeURIComponent).join('@')}`;
  return (
    <FactRow icon={isEmailAddress ? IoMailOutline : IoCallOutline}>
      <Anchor inherit href={isEmailAddress ? mailUrl : `tel:${contact}`}>
        {formatContact(contact)}
      </Anchor>
    </FactRow>
  );
}

export function ReportFacts({ report }: { report: AdminReport }): ReactElement {
  const { t } = useTranslation('reports');
  const coordinates = `${report.lat?.toFixed(5)}, ${report.lng?.toFixed(5)}`;

  return (
    <>
      <FactRow icon={IoLocationOutline}>
        {report.address || joinDetails(report.street, coordinates)}
      </FactRow>
      {report.contact && <ContactRow contact={report.contact} />}
      {report.followerCount > 0 && (
        <FactRow icon={IoPeopleOutline}>{t('followers', { count: report.followerCount })}</FactRow>
      )}
      {report.nextStatuses.length === 0 && report.departmentName && (
        <FactRow icon={IoBusinessOutline}>{report.departmentName}</FactRow>
      )}
    </>
  );
}
