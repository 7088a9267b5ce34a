import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Column, Row } from '../../components/layout/Flex';
import { getDurationMs } from '../../services/outbox/itemContent';
import { useSegmentPlayback } from './useSegmentPlayback';

export function ListenBackBar({ item, onDiscard }) {
  const { t } = useTranslation('capture');
  const { isPlaying, hasFailed, positionMs, togglePlayback } = useSegmentPlayback(item);
  // A recovered recording is up to one checkpoint longer than its saved duration.
  const fraction = positionMs / Math.max(getDurationMs(item), positionMs, 1);

  return (
    <>
      <Row gap="md">
        <Button
          label={t(isPlaying ? 'recorder.stopListening' : 'recorder.listen')}
          icon={isPlaying ? Square : Play}
          variant="neutral"
          isCompact
          onPress={togglePlayback}
        />
        <Column fill>
          <ProgressBar label={t('recorder.playbackProgress')} fraction={fraction} />
        </Column>
        <IconButton icon={Trash} label={t('recorder.discard')} color="danger" onPress={onDiscard} />
      </Row>
      {hasFailed && <Banner tone="danger" message={t('recorder.playbackFailed')} />}
    </>
  );
}
