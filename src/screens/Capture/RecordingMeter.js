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

function Timer({ metering, status, savedDurationMs }) {
  const styles = useStyles();
  const text = useObservableValue(metering, ({ elapsedMs }) =>
    formatDuration((status === 'recording' ? elapsedMs : savedDurationMs) / 1000),
  );
  return (
    <ThemedText role="timer" variant="display" style={styles.timer}>
      {text}
    </ThemedText>
  );
}

function Waveform({ metering, status }) {
  const styles = useStyles();
  const { levels } = useObservableValue(metering);
  const barStyle = [styles.bar, status === 'recording' && styles.liveBar];
  const maxHeight = status === 'idle' ? 0 : WAVEFORM_HEIGHT;
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View key={index} style={[barStyle, { height: Math.max(BAR_WIDTH, level * maxHeight) }]} />
      ))}
    </View>
  );
}

/** Only Timer and Waveform subscribe to `metering`, so nothing else re-renders with it. */
export function RecordingMeter({ metering, status, savedDurationMs }) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  return (
    <Column gap="sm" style={[styles.meter, status === 'recording' && styles.liveMeter]}>
      <Row justify="space-between" wrap>
        <Timer metering={metering} status={status} savedDurationMs={savedDurationMs} />
        <Badge label={t(`recorder.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {status !== 'stopped' && <Waveform metering={metering} status={status} />}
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
