import { View } from 'react-native';
import { createStyleHook } from '../../../../hooks/createStyleHook';
import { SPACING } from '../../../../theme/tokens';
import { PrefixedRow } from '../PrefixedRow';
import { BlockText } from './BlockText';

export const ParagraphBlock = props => <BlockText {...props} />;

export const HeadingBlock = props => <BlockText variant="strong" isSingleLine {...props} />;

export const NumberedParagraphBlock = ({ marker, ...props }) => (
  <PrefixedRow prefix={marker} indentLevel={props.block.level}>
    <BlockText {...props} />
  </PrefixedRow>
);

/** `children` go under the text. */
export const BulletBlock = ({ children, ...props }) => (
  <PrefixedRow prefix="•">
    <BlockText {...props} />
    {children}
  </PrefixedRow>
);

export function SummaryBlock(props) {
  return (
    <View style={useStyles().summary}>
      <BlockText {...props} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  summary: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.accentBorder },
}));
