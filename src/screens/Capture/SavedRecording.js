import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/layout/Flex';
import { ClipPlayer } from '../../components/playback/ClipPlayer';
import { useClipPlayback } from '../../components/playback/useClipPlayback';
import { useMediaUris } from './useMediaUris';

/** Plays back or discards what has been recorded so far. */
export function SavedRecording({ item, onDiscard }) {
  const { t } = useTranslation('capture');
  const playback = useClipPlayback();
  const uris = useMediaUris(item);
  const clips = item.media.map(({ fileName, durationMs }) => ({
    url: uris?.[fileName],
    startSeconds: 0,
    endSeconds: durationMs / 1000,
    // A recovered segment is up to one checkpoint longer than its saved duration.
    isEndEstimated: true,
  }));
  return (
    <Column gap="xs">
      {uris && (
        <ClipPlayer
          playback={playback}
          clips={clips}
          playLabel={t('recorder.listen')}
          failureMessage={t('recorder.playbackFailed')}
        />
      )}
      <Button
        label={t('recorder.discard')}
        icon={Trash}
        variant="dangerLink"
        isCompact
        onPress={onDiscard}
      />
    </Column>
  );
}
