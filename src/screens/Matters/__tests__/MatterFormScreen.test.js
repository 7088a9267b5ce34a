import { screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { buildMatter } from '../../../../dev/testing/matterFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import MatterFormScreen from '../MatterFormScreen';

const MATTER_PATH = `${WORKSPACE_PATH}/matters/matter-1`;

async function renderForm(updateResponse = buildMatter()) {
  const { server } = await renderScreen(MatterFormScreen, {
    params: { matterId: 'matter-1' },
    routes: { [`GET ${MATTER_PATH}`]: buildMatter(), [`PATCH ${MATTER_PATH}`]: updateResponse },
  });
  await screen.findByLabelText('Title');
  return { getUpdateBody: () => server.getRequests(`PATCH ${MATTER_PATH}`)[0]?.body };
}

test('saving sends only the changed fields', async () => {
  const { getUpdateBody } = await renderForm();

  await fillField('Court', 'High Court');
  await pressButton('Save');

  await waitFor(() => expect(getUpdateBody()).toEqual({ court: 'High Court' }));
});

test('the first contact is the instructing solicitor and needs no email address', async () => {
  const { getUpdateBody } = await renderForm();

  await pressButton('Add contact');
  await fillField('Name', 'Orla Keane');
  await pressButton('Save');

  await screen.findByText('Matter saved');
  expect(getUpdateBody().contacts).toMatchObject([
    { name: 'Orla Keane', role: 'solicitor', email: null },
  ]);
});

test('a refused contact field shows its error and keeps its text', async () => {
  const fieldErrors = { 'contacts.0.email': 'Enter a full email address.' };
  await renderForm(
    createErrorResponse(422, { code: 'invalid_input', message: 'Invalid', fieldErrors }),
  );

  await pressButton('Add contact');
  await fillField('Email', 'orla@');
  await pressButton('Save');

  expect(await screen.findByText('Enter a full email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('orla@');
});

test('going back with unsaved changes asks first', async () => {
  await renderForm();

  await fillField('Court', 'High Court');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Retry after a lost response creates no second matter', async () => {
  const matterIds = new Set();
  function createMatter({ body }) {
    matterIds.add(body.id ?? Symbol('server-generated id'));
    return createErrorResponse(504, {});
  }
  const routes = { [`POST ${WORKSPACE_PATH}/matters`]: createMatter };
  await renderScreen(MatterFormScreen, { routes });
  await pressButton('Create matter');

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Retry' });
  expect(matterIds.size).toBe(1);
});
