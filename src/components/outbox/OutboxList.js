import { useTranslation } from 'react-i18next';
import { useUnsentItems } from '../../context/OutboxContext';
import { useIsScreenFocused } from '../../context/ScreenFocusContext';
import { SectionHeading } from '../common/SectionHeading';
import { Column } from '../layout/Flex';
import { OutboxCard } from './OutboxCard';

/** The user's captures that are only on this phone. Renders nothing when there are none. */
export function OutboxList() {
  const { t } = useTranslation('capture');
  const items = useUnsentItems();
  // Under the Capture screen, each keystroke would otherwise re-render the cards.
  const isScreenFocused = useIsScreenFocused();
  if (items.length === 0 || !isScreenFocused) {
    return null;
  }
  return (
    <Column>
      <SectionHeading title={t('outbox.title')} />
      {items.map(item => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </Column>
  );
}
