import { act, renderHook } from '@testing-library/react-native';
import { RequestError } from '../../api/RequestError';
import { useServerForm } from '../useServerForm';

async function submitWithFieldErrors(fieldErrors) {
  const error = new RequestError(422, { code: 'invalid_input', message: 'Invalid.', fieldErrors });
  const { result } = renderHook(() =>
    useServerForm({ defaultValues: { title: '' }, onSubmit: () => Promise.reject(error) }),
  );
  await act(() => result.current.submitForm());
  return result.current;
}

test("the server's error for a field is attached to that field", async () => {
  const form = await submitWithFieldErrors({ title: 'This is required.' });

  expect(form.getFieldState('title').error.message).toBe('This is required.');
});

test('an error for a field that the form lacks becomes submitError', async () => {
  const form = await submitWithFieldErrors({ version: 'This is required.' });

  expect(form.submitError.message).toBe('Invalid.');
});
