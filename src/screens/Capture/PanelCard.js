import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';

/** The main card of a tab. The "danger" tone marks a live recording, and colours the whole card. */
export function PanelCard({ icon, tone = 'accent', title, hint, children }) {
  const styles = useStyles();
  const isLive = tone === 'danger';
  return (
    <Card style={[styles.card, isLive && styles.live]}>
      <Row gap="md" style={styles.header}>
        <IconTile icon={icon} tone={tone} size={56} isSolid={isLive} />
        <Column fill gap="xxs">
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
          {hint ? (
            <ThemedText variant="small" color="muted">
              {hint}
            </ThemedText>
          ) : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { borderRadius: RADII.panel },
  live: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  // Room for a two-line hint, so that the controls stay still when the hint changes.
  header: { minHeight: 62 },
}));
