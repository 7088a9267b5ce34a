import { act, fireEvent, screen } from '@testing-library/react-native';

const RESPONSE_HANDLING_MS = 300;

// The handler's promise is not awaited, because it may wait for the answer to a dialog.
const dispatchEvent = (element, eventName, ...values) =>
  act(async () => {
    fireEvent(element, eventName, ...values);
  });

export const pressElement = element => dispatchEvent(element, 'press');

export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = name => pressControl('button', name);

export const pressText = async text => pressElement(await screen.findByText(text));

export async function fillField(label, text) {
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

export async function setSwitch(label, value) {
  await dispatchEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export const selectTab = name => pressControl('tab', name);

export const getButton = name => screen.getByRole('button', { name });

/** Let the app act on a stub server's response, before asserting that nothing came of it. */
export const waitForResponseHandling = () =>
  act(() => new Promise(resolve => setTimeout(resolve, RESPONSE_HANDLING_MS)));
