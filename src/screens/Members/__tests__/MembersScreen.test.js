import { screen } from '@testing-library/react-native';
import { buildUser, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import MembersScreen from '../MembersScreen';

const MEMBERS_PATH = `${WORKSPACE_PATH}/members`;
const INVITED_CLERK = {
  id: 'member-2',
  role: 'clerk',
  status: 'invited',
  displayName: 'declan@example.com',
};

const renderMembers = (routes, user) =>
  renderScreen(MembersScreen, {
    user,
    routes: { [`GET ${MEMBERS_PATH}`]: { items: [INVITED_CLERK] }, ...routes },
  });

test('an invitation carries the address and the chosen role', async () => {
  const route = `POST ${MEMBERS_PATH}`;
  const { server } = await renderMembers({ [route]: {} });

  await pressButton('Invite a member');
  await fillField('Email address', 'sadhbh@example.com');
  await pressControl('radio', /Viewer/);
  await pressButton('Send invitation');

  await screen.findByText('Invitation sent');
  expect(server.getRequests(route)[0].body).toEqual({
    email: 'sadhbh@example.com',
    role: 'viewer',
  });
});

test('an owner with an unverified address cannot invite', async () => {
  await renderMembers({}, buildUser({ isEmailVerified: false }));

  await screen.findByText(INVITED_CLERK.displayName);

  expect(screen.getByRole('button', { name: 'Invite a member' })).toBeDisabled();
});

test('a role can be changed', async () => {
  const route = `PATCH ${MEMBERS_PATH}/member-2`;
  const { server } = await renderMembers({ [route]: {} });

  await pressButton(/declan/);
  await pressControl('radio', /Viewer/);
  await pressButton('Change role');

  await screen.findByText('Role changed');
  expect(server.getRequests(route)[0].body).toEqual({ role: 'viewer' });
});

test('an invitation can be resent', async () => {
  await renderMembers({ [`POST ${MEMBERS_PATH}/member-2/resend`]: {} });

  await pressButton(/declan/);
  await pressButton('Resend invitation');

  expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
});

test('a failed removal shows its reason', async () => {
  await renderMembers({
    [`DELETE ${MEMBERS_PATH}/member-2`]: createErrorResponse(503, { message: 'Unavailable.' }),
  });

  await pressButton(/declan/);
  await pressButton('Withdraw invitation');
  await pressButton('Withdraw');

  expect(await screen.findByText('Unavailable.')).toBeOnTheScreen();
});
