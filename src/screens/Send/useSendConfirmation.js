import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/DialogContext';
import { formatMoney } from '../../utils/money';

const DISCLOSURE_WARNING_CODES = ['opposing_recipient', 'unexpected_recipient'];

/** Return `confirmDispatch`, which asks only when there are warnings or a fee note is being issued. */
export function useSendConfirmation() {
  const { t } = useTranslation('send');
  const requestConfirmation = useConfirmation();

  return async function confirmDispatch({ warnings, pendingIssue, action }) {
    const paragraphs = warnings.map(warning => warning.message);
    if (pendingIssue) {
      paragraphs.push(
        t('issue.message', { total: formatMoney(pendingIssue.total, pendingIssue.currency) }),
      );
    }
    if (paragraphs.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t(warnings.length > 0 ? 'warnings.title' : 'issue.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t(`${pendingIssue ? 'issue' : 'warnings'}.${action}`),
      cancelLabel: t('goBack'),
      isDestructive: warnings.some(warning => DISCLOSURE_WARNING_CODES.includes(warning.code)),
    });
  };
}
