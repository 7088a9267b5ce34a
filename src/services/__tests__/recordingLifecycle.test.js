import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeAuthServer } from '../../../dev/testing/FakeAuthServer';
import { readStoredItems } from '../../../dev/testing/outboxFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

async function startDictation() {
  const authServer = new FakeAuthServer();
  const account = authServer.addAccount({});
  const { services } = await renderApp(authServer, { account });
  fireEvent.press(await screen.findByRole('button', { name: 'Dictate' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Record' }));
  await screen.findByText('Recording');
  await act(async () => services.recorder.emitAudio('speech', { durationMs: 5000 }));
  return { account, authServer, services };
}

function emitMemberUpdate({ openWebSocket }) {
  const socket = openWebSocket.mock.results.at(-1).value;
  return act(async () => socket.onmessage({ data: JSON.stringify({ type: 'member.updated' }) }));
}

test.each([
  ['the session is revoked', ({ authServer }) => authServer.revokeTokens()],
  ['the user is removed from the workspace', ({ account }) => account.workspaces.pop()],
])(
  'when %s during a dictation, the microphone closes and the audio is kept',
  async (_, revokeAccess) => {
    const { services, ...serverState } = await startDictation();

    revokeAccess(serverState);
    await emitMemberUpdate(services);

    await waitFor(() => expect(services.recorder.stopRecording).toHaveBeenCalled());
    expect(await readStoredItems(services)).toMatchObject([
      { status: 'editing', isRecording: false, media: [{ durationMs: 5000 }] },
    ]);
  },
);
