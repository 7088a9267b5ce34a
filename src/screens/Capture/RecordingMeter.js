import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useObservableValue } from '../../hooks/useObservableValue';
import { RADII, SPACING } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';

const WAVEFORM_HEIGHT = 44;
const BAR_WIDTH = 3.5;
const STATUS_TONES = {
  idle: 'success',
  starting: 'muted',
  recording: 'danger',
  paused: 'warning',
  stopped: 'success',
};

/** The timer and the waveform. This is the only component that subscribes to the metering. */
export function RecordingMeter({ metering, status, savedDurationMs }) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { elapsedMs, levels } = useObservableValue(metering);
  const isRecording = status === 'recording';

  return (
    <Column gap="sm" style={[styles.meter, isRecording && styles.liveMeter]}>
      <Row justify="space-between" wrap>
        <ThemedText role="timer" variant="display" style={styles.timer}>
          {formatDuration((isRecording ? elapsedMs : savedDurationMs) / 1000)}
        </ThemedText>
        <Badge label={t(`recorder.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <View aria-hidden style={styles.waveform}>
        {levels.map((level, index) => {
          const height = Math.max(BAR_WIDTH, status === 'idle' ? 0 : level * WAVEFORM_HEIGHT);
          return (
            <View key={index} style={[styles.bar, isRecording && styles.liveBar, { height }]} />
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  meter: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.inset },
  liveMeter: { backgroundColor: colors.card },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: {
    height: WAVEFORM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: RADII.round, backgroundColor: colors.inputBorder },
  liveBar: { backgroundColor: colors.danger },
}));
