import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsScreenFocused } from '../../context/ScreenFocusContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useObservableValue } from '../../hooks/useObservableValue';
import { FONT_SCALES, MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { Column, Row } from '../layout/Flex';
import { IDLE_PLAYBACK, sumClipDurations } from './ClipPlayback';

const LoadingIcon = ({ color }) => <ActivityIndicator aria-hidden color={color} />;

/** Plays `clips` as one recording. `failureMessage` is shown if they cannot be played. */
export function ClipPlayer({ playback, clips, playLabel, failureMessage, autoPlay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppearance();
  const id = useId();
  const isScreenFocused = useIsScreenFocused();
  const { isPlaying, isLoading, positionSeconds, hasFailed } = useObservableValue(
    playback,
    state => (state.ownerId === id ? state : IDLE_PLAYBACK),
  );
  const durationSeconds = sumClipDurations(clips);
  const playingIcon = isLoading ? LoadingIcon : Pause;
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
          icon={isPlaying ? playingIcon : Play}
          aria-busy={isLoading}
          label={isPlaying ? t('playback.pause') : playLabel}
          size="md"
          color="onSolid"
          style={styles.button}
          onPress={isPlaying ? pausePlayback : () => playFrom(positionSeconds)}
        />
        <Slider
          accessibilityLabel={t('playback.position')}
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
        <ThemedText
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={FONT_SCALES.maxCompact}
          style={styles.time}
        >
          {formatDuration(positionSeconds)}
          {durationSeconds > 0 &&
            ` / ${formatDuration(Math.max(1, durationSeconds, positionSeconds))}`}
        </ThemedText>
      </Row>
      {hasFailed && (
        <ThemedText role="alert" variant="small" color="danger">
          {failureMessage}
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
