import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useSession } from '../../context/SessionContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_SIZES, SPACING } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { AddPracticeRows } from '../account/AddPracticeRows';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ItemHeading } from '../common/ItemHeading';
import { ChoiceGroup } from '../forms/ChoiceGroup';
import { Row } from '../layout/Flex';

/** The current workspace and the user's role in it. Pressing it lists their other workspaces. */
export function WorkspaceSwitcher({ onStartPractice }) {
  const { t } = useTranslation('menu');
  const { colors } = useAppearance();
  const styles = useStyles();
  const { workspaces, selectWorkspace } = useSession();
  const { workspace } = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const describeMembership = ({ membership, chambersName }) =>
    joinDetails(t(`roles.${membership.role}`), chambersName);

  return (
    <>
      <Card
        aria-label={t('switchPractice', { name: workspace.name })}
        aria-expanded={isExpanded}
        style={styles.card}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="md">
          <ItemHeading
            fill
            leading={<Avatar name={workspace.name} />}
            title={workspace.name}
            description={describeMembership(workspace)}
            numberOfLines={2}
          />
          <Chevron size={ICON_SIZES.md} color={colors.muted} />
        </Row>
      </Card>
      {isExpanded && (
        <>
          <ChoiceGroup
            label={t('practices')}
            options={workspaces.map(option => ({
              value: option.id,
              label: option.name,
              description: describeMembership(option),
            }))}
            value={workspace.id}
            onChange={selectWorkspace}
          />
          <AddPracticeRows onStartPractice={onStartPractice} />
        </>
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    padding: SPACING.md,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
}));
