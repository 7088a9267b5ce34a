import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useReminderPreference } from '../../hooks/useActionReminders';
import { SPACING } from '../../theme/tokens';
import { Banner, BannerButton } from '../common/Banner';
import { SwitchRow } from '../forms/SwitchRow';

/** A row for a RowGroup. Switching it on asks for the notification permission. */
export function ReminderSwitchRow() {
  const { t } = useTranslation('actions');
  const { notifications, permissions } = useServices();
  const [isEnabled, saveIsEnabled] = useReminderPreference();
  const [isDenied, setIsDenied] = useState(false);

  async function changePreference(shouldEnable) {
    const isGranted = shouldEnable && (await notifications.requestPermission());
    setIsDenied(shouldEnable && !isGranted);
    await saveIsEnabled(isGranted);
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('reminders.title')}
        description={t('reminders.description')}
        value={isEnabled}
        onChange={changePreference}
      />
      {isDenied && (
        <View style={styles.notice}>
          <Banner tone="warning" message={t('reminders.denied')}>
            <BannerButton label={t('openSettings')} onPress={() => permissions.openSettings()} />
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, paddingTop: 0 } });
