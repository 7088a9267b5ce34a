import { Modal, Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalNestingContext, useModalQueue } from '../../context/ModalQueueContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';

// iOS refuses to present a share sheet or another modal while this one fades out.
const ANIMATION_TYPE = Platform.select({ ios: 'none', default: 'fade' });

/** The backdrop and card that every modal shares. A tap outside does not close it, so no typing is lost. */
export function ModalFrame({ onClose, isFullHeight, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const canShow = useModalQueue(onClose);
  if (!canShow) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.card, isFullHeight && styles.fullHeight]}
          >
            <ModalNestingContext value={true}>{children}</ModalNestingContext>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
}));
