import { ThemedText } from './ThemedText';

export function GroupLabel(props) {
  return <ThemedText role="heading" variant="overline" color="accent" {...props} />;
}
