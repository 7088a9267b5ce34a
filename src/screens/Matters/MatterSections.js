import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { MatterActionsSection } from './MatterActionsSection';
import { MatterDetailsSection } from './MatterDetailsSection';
import { MatterDraftsSection } from './MatterDraftsSection';
import { MatterSummaryCard } from './MatterSummaryCard';

const SECTION_COMPONENTS = {
  documents: MatterDraftsSection,
  notes: MatterDraftsSection,
  actions: MatterActionsSection,
  details: MatterDetailsSection,
};

export function MatterSections({ matter }) {
  const { t } = useTranslation('matters');
  const [name, setName] = useState('documents');
  const Section = SECTION_COMPONENTS[name];
  const options = Object.keys(SECTION_COMPONENTS).map(value => ({
    value,
    label: t(`detail.sections.${value}`),
  }));

  return (
    <Section
      name={name}
      matter={matter}
      header={
        <>
          <MatterSummaryCard matter={matter} />
          <ChipGroup
            label={t('detail.sections.label')}
            options={options}
            value={name}
            onChange={setName}
          />
        </>
      }
    />
  );
}
