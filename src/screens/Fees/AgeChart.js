import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { useAppearance } from '../../context/AppearanceContext';
import { formatMoney, isPositive } from '../../utils/money';

const BAR_HEIGHT = 10;
// Keeps a small balance visible beside a large one.
const MIN_BAR_WIDTH_PCT = 3;
// From the most recent band to the oldest.
const BAR_COLORS = ['accent', 'accent', 'warningBorder', 'warningBorder', 'danger'];

function Bar({ fraction, color }) {
  const { colors } = useAppearance();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      <Rect {...shape} width="100%" fill={colors.mutedFill} />
      {fraction > 0 && (
        <Rect
          {...shape}
          width={`${Math.max(100 * fraction, MIN_BAR_WIDTH_PCT)}%`}
          fill={colors[color]}
        />
      )}
    </Svg>
  );
}

/** A bar for each age band. Labels are native text, so they scale and a screen reader reads them. */
export function AgeChart({ ageBands, currency }) {
  const { t } = useTranslation('fees');
  const maxBalance = Math.max(...ageBands.map(band => Number(band.balance)));
  return (
    <Column gap="sm">
      {ageBands.map((band, index) => (
        <Column key={band.minAgeDays} accessible gap="xs">
          <Row justify="space-between" wrap>
            <ThemedText variant="small" color="muted">
              {band.maxAgeDays === null
                ? t('totals.oldestBand', { days: band.minAgeDays - 1 })
                : t('totals.band', band)}
            </ThemedText>
            <ThemedText variant="label" color={isPositive(band.balance) ? 'text' : 'muted'}>
              {formatMoney(band.balance, currency)}
            </ThemedText>
          </Row>
          <Bar fraction={Number(band.balance) / maxBalance} color={BAR_COLORS[index]} />
        </Column>
      ))}
    </Column>
  );
}
