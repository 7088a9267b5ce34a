import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { Column, Row } from '../../../components/layout/Flex';
import { useAppearance } from '../../../context/AppearanceContext';
import { useIsScreenFocused } from '../../../context/ScreenFocusContext';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { useObservableValue } from '../../../hooks/useObservableValue';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/formatDuration';
import { IDLE_PLAYBACK, sumClipDurations } from './SourcePlayback';

/** Plays `clips` as one recording. `subject` is "recording" or "excerpt". */
export function ClipPlayer({ playback, clips, subject, autoPlay }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { colors } = useAppearance();
  const id = useId();
  const isScreenFocused = useIsScreenFocused();
  const { isPlaying, positionSeconds, hasFailed } = useObservableValue(playback, state =>
    state.ownerId === id ? state : IDLE_PLAYBACK,
  );
  const durationSeconds = sumClipDurations(clips);
  const playFrom = seconds => playback.playClips(id, clips, seconds);
  const pausePlayback = () => playback.pausePlayback(id);

  const startAutoPlay = useEffectEvent(() => autoPlay && playFrom(0));
  useEffect(() => {
    startAutoPlay();
  }, []);
  // Leaving the screen must be silent: the next one may record.
  useEffect(() => () => playback.pausePlayback(id), [id, isScreenFocused, playback]);

  return (
    <Column gap="xs">
      <Row>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(`source.${isPlaying ? 'pause' : 'play'}.${subject}`)}
          size="md"
          color="onSolid"
          style={styles.button}
          onPress={isPlaying ? pausePlayback : () => playFrom(positionSeconds)}
        />
        <Slider
          accessibilityLabel={t('source.position')}
          value={positionSeconds}
          maximumValue={durationSeconds}
          disabled={durationSeconds === 0}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
          onSlidingStart={pausePlayback}
          onSlidingComplete={playFrom}
        />
        <ThemedText variant="caption" color="muted" style={styles.time}>
          {formatDuration(positionSeconds)}
          {durationSeconds > 0 && ` / ${formatDuration(Math.ceil(durationSeconds))}`}
        </ThemedText>
      </Row>
      {hasFailed && (
        <ThemedText role="alert" variant="small" color="danger">
          {t('source.playbackFailed')}
        </ThemedText>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  button: { borderRadius: RADII.input, backgroundColor: colors.accent },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  time: { fontVariant: ['tabular-nums'] },
}));
