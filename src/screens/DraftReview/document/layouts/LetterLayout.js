import { useTranslation } from 'react-i18next';
import { BlockList } from '../BlockList';
import { BodyField } from '../BodyField';
import { DetailTable } from '../DetailTable';
import { Letterhead } from '../Letterhead';
import { RecipientList } from '../RecipientList';
import { Signature } from '../Signature';
import { useDetails } from './useDetails';

export function LetterLayout() {
  const { t } = useTranslation('review');
  return (
    <>
      <Letterhead />
      <BodyField name="title" variant="title" hiddenValues={['']} />
      <DetailTable details={useDetails(['date', 'ourReference', 'yourReference'])} />
      <RecipientList name="recipients" isRequired />
      <BodyField name="markings" variant="strong" />
      <BodyField name="salutation" />
      <BodyField name="subject" variant="strong" prefix={t('prefixes.re')} />
      <BlockList />
      <BodyField name="closing" />
      <Signature />
    </>
  );
}
