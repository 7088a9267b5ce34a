import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { useConfirmation } from '../../../context/DialogContext';
import { FormModal } from '../../forms/FormModal';
import { Button } from '../Button';
import { ModalCard } from '../ModalCard';

function FormScreen({ route }) {
  const requestConfirmation = useConfirmation();
  const [isFormOpen, setIsFormOpen] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    isFormOpen && (
      <FormModal form={route.params} title="Form" onClose={() => setIsFormOpen(false)}>
        <Button label="Open dialog" onPress={() => requestConfirmation({ title: 'Dialog' })} />
        <Button label="Open picker" onPress={() => setIsPickerOpen(true)} />
        {isPickerOpen && <ModalCard title="Picker" onClose={() => setIsPickerOpen(false)} />}
      </FormModal>
    )
  );
}

const renderForm = ({ isDirty = false } = {}) => renderScreen(FormScreen, { params: { isDirty } });

const listTitles = () => screen.getAllByRole('heading').map(heading => heading.props.children);

test('a modal inside another opens over it', async () => {
  await renderForm();

  await pressButton('Open picker');

  expect(listTitles()).toEqual(['Form', 'Picker']);
});

test('a dialog replaces the open modals', async () => {
  await renderForm();
  await pressButton('Open picker');

  await pressButton('Open dialog');

  expect(listTitles()).toEqual(['Dialog']);
});

test('a modal that takes the place of a closed one does not dismiss the dialog', async () => {
  function SwappingScreen() {
    const requestConfirmation = useConfirmation();
    const [title, setTitle] = useState('Form');
    return (
      <ModalCard key={title} title={title} onClose={() => setTitle('Picker')}>
        <Button label="Open dialog" onPress={() => requestConfirmation({ title: 'Dialog' })} />
      </ModalCard>
    );
  }
  await renderScreen(SwappingScreen);

  await pressButton('Open dialog');

  expect(listTitles()).toEqual(['Dialog']);
});

test.each([
  ['Keep editing', 'Form'],
  ['Discard', 'Dialog'],
])('a dialog waits for a changed form, and %s shows the %s', async (answer, expectedTitle) => {
  await renderForm({ isDirty: true });
  await pressButton('Open dialog');

  await pressButton(answer);

  expect(listTitles()).toEqual([expectedTitle]);
});

test('the discard question does not scroll with the form', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText('Discard')).toBeNull();
});

test('a dialog’s buttons take the first tap while the keyboard is open', async () => {
  await renderForm();

  await pressButton('Open dialog');

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
