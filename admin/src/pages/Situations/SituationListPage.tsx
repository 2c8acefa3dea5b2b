import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoBriefcase,
  IoCar,
  IoHeart,
  IoHome,
  IoIdCard,
  IoLeaf,
  IoPaw,
  IoPeople,
  IoTrailSign,
} from 'react-icons/io5';

import { listAdminSituations, type SituationIcon } from '../../api/generated';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { PublishingBadge } from '../../components/publishing';

const ICONS: Record<SituationIcon, IconType> = {
  identity: IoIdCard,
  housing: IoHome,
  family: IoPeople,
  transport: IoCar,
  animals: IoPaw,
  care: IoHeart,
  business: IoBriefcase,
  environment: IoLeaf,
  other: IoTrailSign,
};

export function SituationListPage(): ReactElement {
  const { t } = useTranslation('situations');

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoTrailSign}
      emptyText={t('empty')}
      queryKey={['situations']}
      fetchPage={(query) => listAdminSituations({ query })}
      renderRow={(situation) => (
        <ListRow
          to={situation.id}
          icon={ICONS[situation.icon]}
          tone="blue"
          title={situation.title}
          subtitle={`${situation.category} · ${t('stepCount', { count: situation.steps.length })}`}
        >
          <PublishingBadge item={situation} />
        </ListRow>
      )}
    />
  );
}
