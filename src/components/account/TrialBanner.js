import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useOpenSubscription } from '../../hooks/useOpenSubscription';
import { useSubscribePrompt } from '../../hooks/useSubscribePrompt';
import { ICON_SIZES, RADII, SPACING } from '../../theme/tokens';
import { countTrialDays } from '../../utils/countTrialDays';
import { Banner, BannerButton } from '../common/Banner';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { Row } from '../layout/Flex';

function TrialCountdown({ trialEndsAt, onPress }) {
  const { t } = useTranslation('subscription');
  const { colors } = useAppearance();
  const styles = useStyles();
  return (
    <Touchable style={styles.countdown} onPress={onPress}>
      <Hourglass size={ICON_SIZES.md} color={colors.accent} />
      <Row fill wrap justify="space-between">
        <ThemedText variant="label">{t('titles.trialing')}</ThemedText>
        <ThemedText variant="label" color="accent">
          {t('daysLeft', { count: countTrialDays(trialEndsAt) })}
        </ThemedText>
      </Row>
      <ChevronRight size={ICON_SIZES.md} color={colors.accent} />
    </Touchable>
  );
}

/** Shows the days left of the trial, or what is wrong with the subscription. Otherwise nothing. */
export function TrialBanner() {
  const { t } = useTranslation('subscription');
  const { workspace, isOwner } = useWorkspace();
  const openSubscription = useOpenSubscription();
  const prompt = useSubscribePrompt();
  const status = workspace.subscriptionStatus;

  if (status === 'trialing') {
    return <TrialCountdown trialEndsAt={workspace.trialEndsAt} onPress={openSubscription} />;
  }
  if (status === 'active' || (status === 'past_due' && !isOwner)) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      title={prompt.title}
      message={status === 'past_due' ? t('overdue.message') : prompt.message}
    >
      <BannerButton label={t('viewSubscription')} onPress={openSubscription} />
    </Banner>
  );
}

const useStyles = createStyleHook(colors => ({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
}));
