import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { useServices } from '../../context/ServicesContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';
import { PanelCard } from './PanelCard';

const ICONS = { microphone: MicOff, camera: CameraOff };

/** Explains a refused permission. `children` is the button for the alternative that needs none. */
export function PermissionCard({ name, children }) {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { permissions } = useServices();
  const steps = [t('permission.firstStep'), t(`permission.${name}.step`), t('permission.lastStep')];

  return (
    <PanelCard icon={ICONS[name]} tone="warning" title={t(`permission.${name}.title`)}>
      <ThemedText variant="small" color="muted">
        {t(`permission.${name}.reason`)}
      </ThemedText>
      {steps.map((step, index) => (
        <Row key={step}>
          <View style={styles.stepNumber}>
            <ThemedText variant="badge" color="onSolid">
              {index + 1}
            </ThemedText>
          </View>
          <Column fill>
            <ThemedText variant="small">{step}</ThemedText>
          </Column>
        </Row>
      ))}
      <Button
        label={t('openSettings')}
        icon={Settings}
        onPress={() => permissions.openSettings()}
      />
      {children}
    </PanelCard>
  );
}

const useStyles = createStyleHook(colors => ({
  stepNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
