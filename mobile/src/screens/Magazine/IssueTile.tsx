import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { type Artwork, CoverImage } from '../../components/CoverImage';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { useDownloadProgress } from '../../storage/downloadStore';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { describeDocument, formatFileSize } from '../../utils/documentFormat';
import { joinSpokenParts } from '../../utils/text';
import { DownloadButton } from './DownloadButton';
import type { Issue } from './issues';

export const MAGAZINE_ARTWORK: Artwork = { icon: 'book', palette: 'purple' };

const A4_ASPECT_RATIO = 210 / 297;

function IssueCover({ issue }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const label = joinSpokenParts(
    t('magazine.issue', { number: issue.number, year: issue.year }),
    issue.title,
    describeDocument(issue.document),
    issue.isDownloaded && t('magazine.downloaded'),
  );

  return (
    <Touchable label={label} onPress={() => navigation.navigate('MagazineIssue', { id: issue.id })}>
      <CoverImage artwork={MAGAZINE_ARTWORK} imageUrl={issue.thumbnailUrl} style={styles.cover} />
      {issue.isDownloaded && (
        <View style={styles.badge}>
          <Badge title={t('magazine.downloaded')} icon="checkmark-circle" />
        </View>
      )}
    </Touchable>
  );
}

export function IssueTile({ issue }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useDownloadProgress(issue.document.id);

  return (
    <View style={styles.tile}>
      <View style={styles.tileCover}>
        <IssueCover issue={issue} />
      </View>
      <View style={styles.actions}>
        <View style={styles.texts}>
          <AppText aria-hidden variant="rowTitle">
            {t('magazine.issue', { number: issue.number, year: issue.year })}
          </AppText>
          {progress === undefined ? (
            <AppText aria-hidden variant="secondary" color="foregroundMuted">
              {formatFileSize(issue.document.byteCount)}
            </AppText>
          ) : (
            <ProgressBar label={t('documents.downloading')} progress={progress} />
          )}
        </View>
        <DownloadButton issue={issue} isDownloading={progress !== undefined} />
      </View>
    </View>
  );
}

export function LatestIssueCard({ issue }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const progress = useDownloadProgress(issue.document.id);
  const issueName = t('magazine.issue', { number: issue.number, year: issue.year });

  return (
    <Card style={styles.latestCard}>
      <View style={styles.latestCover}>
        <IssueCover issue={issue} />
      </View>
      <View style={styles.latestTexts}>
        <AppText variant="label" color="primary">
          {t('magazine.latest')}
        </AppText>
        <AppText variant="heading">{issue.title ?? issueName}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {issue.title ? `${issueName}\n` : ''}
          {describeDocument(issue.document)}
        </AppText>
        {progress !== undefined && (
          <ProgressBar label={t('documents.downloading')} progress={progress} />
        )}
        <View style={[styles.actions, styles.latestActions]}>
          <Button
            title={t('magazine.read')}
            onPress={() => navigation.navigate('MagazineIssue', { id: issue.id })}
            style={styles.texts}
          />
          <DownloadButton issue={issue} isDownloading={progress !== undefined} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText, outline }) => ({
  tile: { flex: 1, gap: SPACING.sm },
  tileCover: { width: isLargeText ? '60%' : '100%' },
  cover: { width: '100%', aspectRatio: A4_ASPECT_RATIO, borderRadius: RADIUS.tile, ...outline },
  badge: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  latestCard: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.lg },
  latestCover: { width: isLargeText ? '60%' : '42%' },
  latestTexts: { gap: SPACING.xs, ...(!isLargeText && { flex: 1 }) },
  latestActions: { marginTop: 'auto', paddingTop: SPACING.xs },
}));
