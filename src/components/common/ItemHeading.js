import { AdaptiveRow } from '../layout/AdaptiveRow';
import { Row } from '../layout/Flex';
import { ThemedText } from './ThemedText';

/** A title and description after `leading`. `accessory` is a badge, a sum or other element with text. */
export function ItemHeading({
  leading,
  title,
  titleColor,
  description,
  accessory,
  numberOfLines,
  ...props
}) {
  return (
    <Row gap="md" {...props}>
      {leading}
      <AdaptiveRow fill trailing={accessory}>
        <ThemedText variant="strong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </ThemedText>
        {description ? (
          <ThemedText variant="caption" color="muted" numberOfLines={numberOfLines}>
            {description}
          </ThemedText>
        ) : null}
      </AdaptiveRow>
    </Row>
  );
}
