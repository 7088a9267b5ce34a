import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { ThemedText } from '../../../components/common/ThemedText';
import { Column, Row } from '../../../components/layout/Flex';
import { ClipPlayer } from '../../../components/playback/ClipPlayer';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';
import { PhotoStrip } from './PhotoStrip';
import { buildSpanClips, extractExcerpt, findSpanMedia } from './sourceSpans';
import { TranscriptText } from './TranscriptText';

/** The source of the selected words. It is docked under the page, so the page does not scroll away. */
export function SourceExcerpt({ viewer: { query, playback, selection, clearSelection } }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { span } = selection;
  const source = query.data?.items.find(({ index }) => index === span.sourceIndex);

  return (
    <Column
      role="region"
      aria-label={t('source.excerpt')}
      aria-live="polite"
      gap="xs"
      style={styles.sheet}
    >
      <Row justify="space-between">
        <ThemedText variant="overline" color="accent">
          {source ? t(`source.excerptTitles.${source.kind}`) : t('source.title')}
        </ThemedText>
        <IconButton
          icon={X}
          label={t('close')}
          size="md"
          color="muted"
          style={styles.closeButton}
          onPress={clearSelection}
        />
      </Row>
      {source?.transcript ? (
        <>
          <ScrollView contentContainerStyle={styles.content}>
            <TranscriptText parts={extractExcerpt(source.transcript, span)} />
            {source.kind === 'photo' && (
              <PhotoStrip captureId={source.captureId} pages={findSpanMedia(source, span)} />
            )}
          </ScrollView>
          {source.kind === 'audio' && (
            <ClipPlayer
              playback={playback}
              clips={buildSpanClips(source, span)}
              playLabel={t('source.play.excerpt')}
              failureMessage={t('source.playbackFailed')}
              autoPlay
            />
          )}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: {
    maxHeight: '58%',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  closeButton: { marginRight: -SPACING.md },
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
}));
