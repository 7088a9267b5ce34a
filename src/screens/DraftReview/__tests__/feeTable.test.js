import { screen } from '@testing-library/react-native';
import { buildWorkspace } from '../../../../dev/testing/accountFixtures';
import {
  fillField,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../../dev/testing/formActions';
import { renderDraft, saveDraft } from '../../../../dev/testing/renderDraft';
import { buildFeeLine, buildFullDraft } from '../../../../dev/testing/reviewFixtures';

const FEE_NOTE = { type: 'fee_note', blocks: [], feeLines: [buildFeeLine('1')] };

test('the total follows a typed rate', async () => {
  await renderDraft(FEE_NOTE);
  await pressButton(/Consultation/);

  await fillField('Rate (€)', '€400');

  expect(screen.getByLabelText('Total €1,230.00')).toBeOnTheScreen();
});

test('a line changed to a fixed fee is saved without hours', async () => {
  const { server } = await renderDraft(FEE_NOTE);
  await pressButton(/Consultation/);

  await pressControl('tab', 'Fixed fee');
  await fillField('Amount (€)', '1,250.50');

  expect((await saveDraft(server)).feeLines).toMatchObject([
    { kind: 'fixed', amount: '1250.50', hours: null, rate: null },
  ]);
});

test('hours out of range are refused beside the field', async () => {
  await renderDraft(FEE_NOTE);
  await pressButton(/Consultation/);
  await fillField('Hours', '30');

  await pressButton('Save');

  expect(await screen.findByText('Enter between 0.1 and 24 hours.')).toBeOnTheScreen();
});

test('cross-border work removes the VAT', async () => {
  await renderDraft(FEE_NOTE);

  await setSwitch('Cross-border work', true);

  expect(screen.getByLabelText('Total €500.00')).toBeOnTheScreen();
});

test('counsel who is not registered sees no mention of VAT', async () => {
  const workspace = buildWorkspace({ isVatRegistered: false });
  const printedFacts = { ...buildFullDraft().printedFacts, practice: workspace };

  await renderDraft({ ...FEE_NOTE, printedFacts }, { workspace });

  expect(screen.queryByText(/VAT/)).toBeNull();
});

describe('an issued fee note', () => {
  const issuedFeeNote = {
    id: 'fee-note-1',
    number: 'FN-1',
    issuedOn: '2027-01-08',
    cancelledAt: null,
  };

  test('keeps the VAT rate that it was issued with', async () => {
    await renderDraft({ ...FEE_NOTE, issuedFeeNote, vatRatePct: '21.00' });

    expect(screen.getByLabelText('Total €605.00')).toBeOnTheScreen();
  });

  test('cannot be edited', async () => {
    await renderDraft({ ...FEE_NOTE, issuedFeeNote });

    expect(screen.queryByRole('button', { name: /Consultation|Add|Save/ })).toBeNull();
  });

  test('links to its payments', async () => {
    const { navigationRef } = await renderDraft({ ...FEE_NOTE, issuedFeeNote });

    await pressButton('Payments');

    expect(navigationRef.getCurrentRoute().params).toEqual({ feeNoteId: 'fee-note-1' });
  });
});
