import { useState } from 'react';
import { createAction, updateAction } from '../../api/actions';
import { useServices } from '../../context/ServicesContext';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { pickChangedValues } from '../../utils/pickChangedValues';

export function useActionForm({ action, matter, onSaved }) {
  const { generateUuid } = useServices();
  // Every attempt sends this id, so a retry after a lost response adds the action once.
  const [newId] = useState(() => generateUuid());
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
