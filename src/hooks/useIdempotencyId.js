import { useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Return the id of the row that a form creates, so that a retry after a lost response adds no other. */
export function useIdempotencyId() {
  const { generateUuid } = useServices();
  const [id] = useState(() => generateUuid());
  return id;
}
