import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { RADII, SPACING } from '../../theme/tokens';

export function DictateCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const runIfEntitled = useEntitlementGuard();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column fill gap="xs">
          <ThemedText variant="overline" color="accent">
            {t('dictate.overline')}
          </ThemedText>
          <ThemedText variant="title">{t('dictate.title')}</ThemedText>
          <ThemedText variant="small" color="muted">
            {t('dictate.hint')}
          </ThemedText>
        </Column>
        <IconTile icon={AudioLines} size={52} isRound />
      </Row>
      <Button
        label={t('dictate.button')}
        icon={Mic}
        style={styles.button}
        onPress={() => runIfEntitled(() => navigation.navigate(ROUTE_NAMES.capture))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, borderRadius: RADII.panel },
  button: { paddingVertical: SPACING.lg },
});
