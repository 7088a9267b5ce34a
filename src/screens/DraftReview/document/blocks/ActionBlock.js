import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/common/Badge';
import { DateField } from '../../../../components/forms/DateField';
import { Row } from '../../../../components/layout/Flex';
import { formatShortDate } from '../../../../utils/dates';
import { useIsActiveItem } from '../DocumentContext';
import { BulletBlock } from './textBlocks';

export function ActionBlock(props) {
  const { t } = useTranslation('review');
  const { block, onChange } = props;
  const isActive = useIsActiveItem(block.id);
  return (
    <BulletBlock {...props}>
      {isActive && (
        <DateField
          label={t('fields.dueDate')}
          value={block.dueDate}
          isOptional
          onChange={dueDate => onChange({ dueDate })}
        />
      )}
      {!isActive && block.dueDate && (
        <Row>
          <Badge label={t('dueOn', { date: formatShortDate(block.dueDate) })} />
        </Row>
      )}
    </BulletBlock>
  );
}
