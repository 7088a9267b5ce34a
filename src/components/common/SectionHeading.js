import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Flex';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

export function SectionHeading({ title, linkLabel, onLinkPress }) {
  return (
    <Row>
      <Column fill>
        <ThemedText role="heading" variant="section">
          {title}
        </ThemedText>
      </Column>
      {onLinkPress && (
        <Button
          label={linkLabel}
          variant="link"
          isCompact
          style={styles.link}
          onPress={onLinkPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'flex-end', paddingRight: 0 } });
