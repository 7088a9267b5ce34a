import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { ThemedText } from '../../../components/common/ThemedText';
import { Column } from '../../../components/layout/Flex';
import { ClipPlayer } from '../../../components/playback/ClipPlayer';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { SPACING } from '../../../theme/tokens';
import { formatTimestamp } from '../../../utils/dates';
import { useDocument } from '../document/DocumentContext';
import { CorrectionForm } from './CorrectionForm';
import { PhotoStrip } from './PhotoStrip';
import { buildRecordingClips, splitAtSpan } from './sourceSpans';
import { TranscriptText } from './TranscriptText';
import { useCorrection } from './useCorrection';

function SourceText({ text, span, ...headingProps }) {
  return (
    <Column gap="xs">
      <SectionHeading {...headingProps} />
      <TranscriptText parts={span ? splitAtSpan(text, span) : [text]} />
    </Column>
  );
}

export function CaptureSection({ source, viewer, commands }) {
  const { t } = useTranslation('review');
  const { clipboard } = useServices();
  const showToast = useToast();
  const { draft, isEditable } = useDocument();
  const correction = useCorrection(viewer.corrections, source);
  const selectedSpan = viewer.selection?.span;
  const canCorrect = isEditable && draft.canRegenerate && Boolean(source.transcript);

  function copyTranscript() {
    clipboard.copyText(source.transcript);
    showToast(t('source.copied'));
  }

  return (
    <Column style={styles.section}>
      <ThemedText variant="overline" color="accent">
        {t(`source.capturedAt.${source.kind}`, { time: formatTimestamp(source.capturedAt) })}
      </ThemedText>
      {source.kind === 'audio' && (
        <ClipPlayer
          playback={viewer.playback}
          clips={buildRecordingClips(source)}
          playLabel={t('source.play.recording')}
          failureMessage={t('source.playbackFailed')}
        />
      )}
      {source.kind === 'photo' && <PhotoStrip captureId={source.captureId} pages={source.media} />}
      {source.index === 0 && draft.instruction ? (
        <SourceText title={t('source.instruction')} text={draft.instruction} />
      ) : null}
      <SourceText
        title={t('source.transcript')}
        text={source.transcript || t('source.noTranscript')}
        span={selectedSpan?.sourceIndex === source.index && selectedSpan}
        linkLabel={t('source.copy')}
        onLinkPress={source.transcript ? copyTranscript : undefined}
      />
      {correction.isOpen && (
        <CorrectionForm source={source} correction={correction} commands={commands} />
      )}
      {!correction.isOpen && source.correctedText ? (
        <SourceText title={t('source.correctedText')} text={source.correctedText} />
      ) : null}
      {!correction.isOpen && canCorrect && (
        <Button
          label={t('source.correct')}
          icon={SpellCheck}
          variant="outline"
          isCompact
          onPress={correction.openForm}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { padding: SPACING.lg } });
