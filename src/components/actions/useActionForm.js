import { createAction, updateAction } from '../../api/actions';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';

// Sending only these keeps a colleague's concurrent change to another field.
const pickChangedValues = (values, action) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== action[name]));

export function useActionForm({ action, matter, onSaved }) {
  const { mutateAsync } = useWorkspaceMutation(action ? updateAction : createAction, {
    onSuccess: onSaved,
  });
  return useServerForm({
    defaultValues: action
      ? { text: action.text, dueDate: action.dueDate, matterId: action.matterId }
      : { text: '', dueDate: null, matterId: matter?.id ?? null },
    onSubmit: values =>
      mutateAsync(action ? { id: action.id, ...pickChangedValues(values, action) } : values),
  });
}
