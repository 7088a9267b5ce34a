import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Row } from './Flex';

/** `children` with `trailing` beside them or, when the user's text size is large, below them. */
export function AdaptiveRow({ trailing, align, children, ...props }) {
  if (useIsLargeText()) {
    return (
      <Column gap="xs" {...props}>
        {children}
        {trailing ? <Row>{trailing}</Row> : null}
      </Column>
    );
  }
  return (
    <Row gap="md" align={align} {...props}>
      <Column fill gap="xxs">
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
