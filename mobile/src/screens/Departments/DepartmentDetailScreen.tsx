import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepartmentRead } from '../../api/generated';
import { useCounters, useDepartments } from '../../api/officeQueries';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListGroup } from '../../components/Card';
import { callPhoneNumber, composeEmail } from '../../components/deviceActions';
import { ListRow } from '../../components/ListRow';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { DetailSkeleton } from '../../components/Skeleton';
import { joinSpokenParts, spellCharacters } from '../../utils/text';

function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (!text) return null;

  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <AppText>{text}</AppText>
      </Card>
    </>
  );
}

function DepartmentDetails({ department }: { department: DepartmentRead }): ReactElement {
  const { t } = useTranslation();
  const { agenda, phone, email, room, hours } = department;

  return (
    <>
      {phone || email || room ? (
        <ListGroup>
          {phone ? (
            <ListRow
              icon="call"
              title={t('departments.call')}
              subtitle={phone}
              label={joinSpokenParts(t('departments.call'), spellCharacters(phone))}
              onPress={() => callPhoneNumber(phone)}
            />
          ) : null}
          {email ? (
            <ListRow
              icon="mail"
              title={t('departments.write')}
              subtitle={email}
              onPress={() => composeEmail(email)}
            />
          ) : null}
          {room ? <ListRow icon="location" title={t('departments.room', { room })} /> : null}
        </ListGroup>
      ) : null}
      <TextSection title={t('departments.hours')} text={hours} />
      <TextSection title={t('departments.agenda')} text={agenda} />
    </>
  );
}

export function DepartmentDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departmentId = route.params.id;
  const departmentsQuery = useDepartments();
  const department = departmentsQuery.data?.find(({ id }) => id === departmentId);
  const hasCounter = useCounters().data?.some((counter) => counter.departmentId === departmentId);

  return (
    <Screen
      title={department?.name ?? t('departments.title')}
      onRefresh={departmentsQuery.refetch}
      footer={
        hasCounter && (
          <Button
            title={t('appointments.book')}
            onPress={() => navigation.navigate('BookCounter', { departmentId })}
          />
        )
      }
    >
      <QueryBoundary query={departmentsQuery} skeleton={<DetailSkeleton />}>
        {() => (department ? <DepartmentDetails department={department} /> : <NotFoundState />)}
      </QueryBoundary>
    </Screen>
  );
}
