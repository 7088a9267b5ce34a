import { createAction, updateAction } from '../../api/actions';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { pickChangedValues } from '../../utils/pickChangedValues';

export function useActionForm({ action, matter, onSaved }) {
  const newId = useIdempotencyId();
  const { mutateAsync } = useWorkspaceMutation(action ? updateAction : createAction, {
    onSuccess: onSaved,
  });
  return useServerForm({
    defaultValues: action
      ? { text: action.text, dueDate: action.dueDate, matterId: action.matterId }
      : { text: '', dueDate: null, matterId: matter?.id ?? null },
    onSubmit: values =>
      mutateAsync(
        action ? { id: action.id, ...pickChangedValues(values, action) } : { id: newId, ...values },
      ),
  });
}
