import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { ICON_SIZES } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** `label` is what a screen reader says. */
export function IconButton({ icon: Icon, label, color = 'text', size = 'lg', style, ...props }) {
  const { colors } = useAppearance();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={ICON_SIZES[size]} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
