// Pure edits of `{ body, feeLines, reviewFlags }`. An item is a block or a fee line.
// Untouched items keep their identity, so that their memoised components do not render again.

export const createBlock = (id, type, level = 0) => ({
  id,
  type,
  text: '',
  label: '',
  level,
  dueDate: null,
  sourceSpan: null,
});

export const createFeeLine = (id, defaultHourlyRate) => ({
  id,
  kind: 'hourly',
  description: '',
  workDate: null,
  hours: null,
  rate: defaultHourlyRate,
  amount: null,
  payee: '',
  reference: '',
  vatApplies: true,
  sourceSpan: null,
});

export const EMPTY_RECIPIENT = { name: '', email: null, firm: '', address: '' };

export const updateBody = (content, fields) => ({
  ...content,
  body: { ...content.body, ...fields },
});

/** `listName` is "blocks" or "feeLines". */
export const getItems = (content, listName) =>
  listName === 'blocks' ? content.body.blocks : content.feeLines;

const setItems = (content, listName, items) =>
  listName === 'blocks' ? updateBody(content, { blocks: items }) : { ...content, feeLines: items };

export function insertItem(content, listName, index, item) {
  const items = getItems(content, listName);
  return setItems(content, listName, [...items.slice(0, index), item, ...items.slice(index)]);
}

export function updateItem(content, listName, itemId, fields) {
  const items = getItems(content, listName).map(item =>
    item.id === itemId ? { ...item, ...fields } : item,
  );
  return setItems(content, listName, items);
}

export function moveItem(content, listName, index, newIndex) {
  const items = [...getItems(content, listName)];
  const [item] = items.splice(index, 1);
  items.splice(newIndex, 0, item);
  return setItems(content, listName, items);
}

export function removeItem(content, listName, itemId) {
  const items = getItems(content, listName).filter(item => item.id !== itemId);
  const reviewFlags = content.reviewFlags.filter(flag => flag.targetId !== itemId);
  return { ...setItems(content, listName, items), reviewFlags };
}

export const resolveFlag = (content, flagId) => ({
  ...content,
  reviewFlags: content.reviewFlags.filter(flag => flag.id !== flagId),
});
