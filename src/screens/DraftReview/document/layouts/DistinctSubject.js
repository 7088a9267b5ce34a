import { BodyField } from '../BodyField';
import { useDocument } from '../DocumentContext';

/** The subject, which is not printed where it only repeats the matter's title. */
export function DistinctSubject() {
  const { draft } = useDocument();
  return <BodyField name="subject" variant="strong" hiddenValues={['', draft.matter?.title]} />;
}
