import BookA from 'lucide-react-native/icons/book-a';
import { useTranslation } from 'react-i18next';
import { createVocabularyTerm } from '../../api/vocabulary';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { useToast } from '../../context/ToastContext';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { describeError } from '../../utils/describeError';

export function VocabularyOffer({ correction, onClose }) {
  const { t } = useTranslation('vocabulary');
  const showToast = useToast();
  const mutation = useWorkspaceMutation(createVocabularyTerm, {
    onSuccess: () => {
      showToast(t('offer.saved', correction));
      onClose();
    },
  });
  const explanation = t(correction.misheardAs ? 'offer.replacement' : 'offer.termOnly', correction);

  return (
    <Banner
      tone={mutation.error ? 'danger' : 'accent'}
      icon={BookA}
      title={t('offer.title', correction)}
      message={mutation.error ? describeError(mutation.error) : explanation}
    >
      <Button
        label={t('offer.accept')}
        isCompact
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(correction)}
      />
      <Button label={t('notNow')} variant="link" isCompact onPress={onClose} />
    </Banner>
  );
}
