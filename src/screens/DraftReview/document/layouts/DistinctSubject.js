import { BodyField } from '../BodyField';
import { usePrintedFacts } from '../DocumentContext';

/** The subject, which is not printed where it only repeats the matter's title. */
export function DistinctSubject() {
  const { matter } = usePrintedFacts();
  return <BodyField name="subject" variant="strong" hiddenValues={['', matter.title]} />;
}
