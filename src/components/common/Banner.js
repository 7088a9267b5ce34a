import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ICON_SIZES, RADII, SPACING } from '../../theme/tokens';
import { Column, Row } from '../layout/Flex';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

const TONES = {
  accent: { icon: Info, borderColor: 'accentBorder' },
  success: { icon: CircleCheck, borderColor: 'success' },
  warning: { icon: TriangleAlert, borderColor: 'warningBorder' },
  danger: { icon: CircleAlert, borderColor: 'danger' },
};

export const BannerButton = props => <Button variant="neutral" isCompact {...props} />;

/** `children` are the banner's buttons. */
export function Banner({
  tone = 'accent',
  icon: Icon = TONES[tone].icon,
  title,
  message,
  children,
}) {
  const { colors } = useAppearance();
  useAnnouncement(tone === 'danger' && message);
  const toneStyle = {
    backgroundColor: colors[`${tone}Fill`],
    borderColor: colors[TONES[tone].borderColor],
  };
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}

      align="flex-start"
      style={[styles.banner, toneStyle]}
    >
      <Icon size={ICON_SIZES.md} color={colors[tone]} />
      <Column fill gap="xs">
        {title ? (
          <ThemedText variant="label" color={tone}>
            {title}
          </ThemedText>
        ) : null}
        {message ? <ThemedText variant="small">{message}</ThemedText> : null}
        {children ? (
          <Row wrap style={styles.buttons}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.dialog, borderWidth: 1, padding: SPACING.md },
  buttons: { marginTop: SPACING.xs },
});
