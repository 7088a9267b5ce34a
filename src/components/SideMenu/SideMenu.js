import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../layout/ScrollContent';

export function SideMenu({ state, navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <RowGroup>
        {state.routeNames.map((routeName, index) => (
          <ListRow
            key={routeName}
            role="menuitem"
            aria-label={t(`screens.${routeName}`)}
            title={t(`screens.${routeName}`)}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
