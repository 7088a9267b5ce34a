import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { describeAction, listActionGroups } from './auditActions';

export function ActionChoices({ value, onChange }) {
  const { t } = useTranslation('audit');
  return listActionGroups(t).map(({ entityType, actions }) => (
    <ChoiceGroup
      key={entityType}
      label={t(`entityTypes.${entityType}`)}
      options={actions.map(action => ({ value: action, label: describeAction(t, action) }))}
      value={value}
      onChange={onChange}
    />
  ));
}
