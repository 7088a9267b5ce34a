import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/layout/Flex';
import { EditableText } from '../EditableText';
import { BulletBlock } from './textBlocks';

export function AttendeeBlock(props) {
  const { t } = useTranslation('review');
  const { block, onChange, onFocus } = props;
  return (
    <Row align="flex-start">
      <View style={styles.name}>
        <BulletBlock isSingleLine autoCapitalize="words" {...props} />
      </View>
      <View style={styles.role}>
        <EditableText
          label={t('fields.attendeeRole')}
          placeholder={t('fields.attendeeRolePlaceholder')}
          value={block.label}
          isSingleLine
          onChangeText={label => onChange({ label })}
          onFocus={onFocus}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 3 }, role: { flex: 2 } });
