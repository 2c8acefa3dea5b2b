import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentText } from '../../api/generated';
import { getDocumentTextOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TextSkeleton } from '../../components/Skeleton';
import { SPACING } from '../../theme';
import { splitParagraphs } from './paragraphs';

function PageText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.page}>
      {text === '' && <AppText color="foregroundMuted">{t('documents.pageWithoutText')}</AppText>}
      {splitParagraphs(text).map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
    </View>
  );
}

function PageList({ pageTexts }: DocumentText): ReactElement {
  const { t } = useTranslation();
  const pageCount = pageTexts.length;
  const sections: ListSection<string>[] = pageTexts.map((text, index) => ({
    title: t('documents.pageOf', { pageNumber: index + 1, pageCount }),
    items: [text],
  }));

  return (
    <GroupedList
      sections={pageTexts.some(Boolean) ? sections : []}
      getKey={() => 'page'}
      renderRow={(text) => <PageText text={text} />}
      emptyState={
        <EmptyState
          artwork={{ icon: 'scan', palette: 'blue' }}
          title={t('documents.scanTitle')}
          message={t('documents.scanMessage')}
        />
      }
    />
  );
}

export function DocumentTextScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const textQuery = useQuery(getDocumentTextOptions({ path: { document_id: route.params.id } }));

  return (
    <Screen title={t('documents.textTitle')} isScrollable={false}>
      <QueryBoundary query={textQuery} skeleton={<TextSkeleton />}>
        {({ pageTexts }) => <PageList pageTexts={pageTexts} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACING.md, padding: SPACING.lg } });
