import { useMutation } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { updateCurrentUser } from '../../api/auth';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { describeError } from '../../utils/describeError';

export function AnalyticsSwitchRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'analytics' });
  const { http } = useServices();
  const { user, reloadAccount } = useSession();
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: analyticsOptIn => updateCurrentUser(http, { analyticsOptIn }),
    onSuccess: reloadAccount,
  });

  return (
    <SwitchRow
      icon={ChartColumn}
      tone={error ? 'danger' : 'accent'}
      title={t('title')}
      description={error ? t('notSaved', { reason: describeError(error) }) : t('description')}
      value={isPending ? variables : user.analyticsOptIn}
      disabled={isPending}
      onChange={value => mutate(value)}
    />
  );
}
