import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCounters, useDepartments } from '../../api/officeQueries';
import type { LifeSituationRead } from '../../api/generated';
import { useSituations } from '../../api/situationQueries';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { DetailSkeleton } from '../../components/Skeleton';
import { DocumentChecklist } from './DocumentChecklist';
import { StepList } from './StepList';

function Guide({ situation }: { situation: LifeSituationRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const department = useDepartments().data?.find(({ id }) => id === situation.departmentId);

  return (
    <>
      {situation.summary ? <AppText color="foregroundMuted">{situation.summary}</AppText> : null}
      <SectionHeader title={t('situations.steps')} />
      <StepList steps={situation.steps} />
      {situation.documents.length > 0 && <DocumentChecklist situation={situation} />}
      {situation.feesText ? (
        <>
          <SectionHeader title={t('situations.fees')} />
          <Card>
            <AppText>{situation.feesText}</AppText>
          </Card>
        </>
      ) : null}
      {department && (
        <>
          <SectionHeader title={t('situations.department')} />
          <ListGroup>
            <ListRow
              icon="business"
              tone="info"
              title={department.name}
              subtitle={department.room && t('situations.room', { room: department.room })}
              onPress={() => navigation.navigate('DepartmentDetail', { id: department.id })}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}

export function SituationDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const situationsQuery = useSituations();
  const situation = situationsQuery.data?.find(({ id }) => id === route.params.id);
  const counter = useCounters().data?.find(
    ({ departmentId }) => departmentId === situation?.departmentId,
  );

  return (
    <Screen
      title={situation?.title ?? t('situations.title')}
      footer={
        counter && (
          <Button
            title={t('situations.book')}

            onPress={() =>
              navigation.navigate('BookCounter', { departmentId: counter.departmentId })
            }
          />
        )
      }
    >
      <QueryBoundary query={situationsQuery} skeleton={<DetailSkeleton />}>
        {() => (situation ? <Guide situation={situation} /> : <NotFoundState />)}
      </QueryBoundary>
    </Screen>
  );
}
