import { setImmediate as flushPromises } from 'node:timers/promises';
import {
  buildBlock,
  buildFeeLine,
  buildFullDraft,
} from '../../../../../dev/testing/reviewFixtures';
import { updateBody, updateItem } from '../contentEdits';
import { DraftEditor } from '../DraftEditor';

const REMOTE_DRAFT = buildFullDraft({ version: 2, body: { closing: 'Kind regards,' } });
const SAVED_DRAFT = buildFullDraft({ version: 2, body: { subject: 'Costs' } });

const createStorage = () => ({ writeEdits: jest.fn(), deleteEdits: jest.fn() });
const getBody = editor => editor.getValue().content.body;

function createDirtyEditor(storage = createStorage()) {
  const editor = new DraftEditor(buildFullDraft(), storage);
  editor.applyEdit(updateBody, { subject: 'Costs' });
  return editor;
}

test('an incoming update replaces content that has no edits', () => {
  const editor = new DraftEditor(buildFullDraft(), createStorage());

  editor.receiveDraft(REMOTE_DRAFT);

  expect(getBody(editor)).toEqual(REMOTE_DRAFT.body);
});

test('an older version that arrives late is ignored', () => {
  const editor = new DraftEditor(REMOTE_DRAFT, createStorage());

  editor.receiveDraft(buildFullDraft());

  expect(getBody(editor)).toEqual(REMOTE_DRAFT.body);
});

test('an incoming update leaves the edits in place and raises a conflict', () => {
  const editor = createDirtyEditor();

  editor.receiveDraft(REMOTE_DRAFT);

  expect(editor.getValue()).toMatchObject({
    content: { body: { subject: 'Costs' } },
    conflict: { version: 2 },
  });
});

test('a new version with unchanged content raises no conflict', () => {
  const editor = createDirtyEditor();

  editor.receiveDraft(buildFullDraft({ version: 3 }));

  expect(editor.getValue()).toMatchObject({ base: { version: 3 }, conflict: null, isDirty: true });
});

test('keeping the edits applies them to the newer version', () => {
  const editor = createDirtyEditor();
  editor.receiveDraft(REMOTE_DRAFT);

  editor.keepEdits();

  expect(getBody(editor)).toMatchObject({ subject: 'Costs', closing: 'Kind regards,' });
});

test('discarding the edits shows the newer version', () => {
  const editor = createDirtyEditor();
  editor.receiveDraft(REMOTE_DRAFT);

  editor.discardEdits();

  expect(getBody(editor)).toEqual(REMOTE_DRAFT.body);
});

test('nothing is saved during a conflict', async () => {
  const editor = createDirtyEditor();
  editor.receiveDraft(REMOTE_DRAFT);

  expect(await editor.saveEdits(async () => SAVED_DRAFT)).toBe(false);
});

test('a failed save keeps the edits', async () => {
  const editor = createDirtyEditor();

  await expect(editor.saveEdits(() => Promise.reject(new Error('timeout')))).rejects.toThrow(
    'timeout',
  );

  expect(editor.getValue()).toMatchObject({ isDirty: true, isSaving: false });
});

test('a save whose response was lost counts as saved when the draft arrives', () => {
  const editor = createDirtyEditor();

  editor.receiveDraft(SAVED_DRAFT);

  expect(editor.getValue()).toMatchObject({ isDirty: false, conflict: null });
});

test('text typed during a save survives the save and its live event', async () => {
  const editor = createDirtyEditor();

  await editor.saveEdits(async () => {
    editor.applyEdit(updateBody, { subject: 'Costs order' });
    editor.receiveDraft(SAVED_DRAFT);
    return SAVED_DRAFT;
  });

  expect(editor.getValue()).toMatchObject({
    content: { body: { subject: 'Costs order' } },
    conflict: null,
    isDirty: true,
  });
});

test('blank paragraphs and markings are not saved', async () => {
  const editor = createDirtyEditor();
  const sendUpdate = jest.fn(async () => SAVED_DRAFT);
  editor.addItem('blocks', buildBlock('new', ' '));
  editor.applyEdit(updateBody, { markings: [''] });

  await editor.saveEdits(sendUpdate);

  expect(sendUpdate).toHaveBeenCalledWith({
    version: 1,
    body: SAVED_DRAFT.body,
    resolvedFlagIds: [],
  });
});

test('an invalid figure stops the save and opens its fee line', async () => {
  const editor = new DraftEditor(
    buildFullDraft({ type: 'fee_note', feeLines: [buildFeeLine('1')] }),
    createStorage(),
  );
  editor.applyEdit(updateItem, 'feeLines', '1', { hours: '25' });

  const isSaved = await editor.saveEdits(async () => SAVED_DRAFT);

  expect([isSaved, editor.getValue().activeItemId]).toEqual([false, '1']);
});

test('a save deletes the stored edits', async () => {
  const storage = createStorage();

  await createDirtyEditor(storage).saveEdits(async () => SAVED_DRAFT);
  await flushPromises();

  expect(storage.deleteEdits).toHaveBeenCalled();
});

test('a failure to store the edits is reported', async () => {
  const editor = createDirtyEditor({ writeEdits: () => Promise.reject(new Error('disk full')) });

  await flushPromises();

  expect(editor.getValue().hasStorageFailed).toBe(true);
});
