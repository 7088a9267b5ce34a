import { useTranslation } from 'react-i18next';
import { useUnsentItems } from '../../context/OutboxContext';
import { SectionHeading } from '../common/SectionHeading';
import { Column } from '../layout/Flex';
import { OutboxCard } from './OutboxCard';

/** The user's captures that are only on this phone, newest first. Renders nothing when there are none. */
export function OutboxList() {
  const { t } = useTranslation('capture');
  const items = useUnsentItems();
  if (items.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeading title={t('outbox.title')} />
      {[...items].reverse().map(item => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </Column>
  );
}
