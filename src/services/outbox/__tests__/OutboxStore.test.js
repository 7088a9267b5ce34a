import { launchOutbox } from '../../../../dev/testing/launchOutbox';

test('text that was never submitted survives a restart', async () => {
  const { createEditor, files } = await launchOutbox();
  await createEditor('text').saveText('Ring Orla');

  const { getItems } = await launchOutbox({ files });

  expect(getItems()).toMatchObject([{ status: 'editing', text: 'Ring Orla' }]);
});

test('a burst of keystrokes causes one write', async () => {
  const { createEditor, files } = await launchOutbox();
  const editor = createEditor('text');
  jest.spyOn(files, 'writeText');

  await Promise.all(['R', 'Ri', 'Rin', 'Ring'].map(text => editor.saveText(text)));

  expect(files.writeText.mock.calls).toEqual([
    [expect.any(String), expect.stringContaining('Ring')],
  ]);
});

test('a keystroke after Submit does not change the queued item', async () => {
  const { createEditor, getItems } = await launchOutbox();
  const editor = createEditor('text');
  await editor.saveText('Ring Orla');

  await Promise.all([editor.submitItem(), editor.saveText('')]);

  expect(getItems()).toMatchObject([{ status: 'queued', text: 'Ring Orla' }]);
});

test('an item whose queued status cannot be written stays editable', async () => {
  const { createEditor, files } = await launchOutbox();
  const editor = createEditor('text');
  await editor.saveText('Ring Orla');
  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await expect(editor.submitItem()).rejects.toThrow('ENOSPC');

  expect(editor.getItem().status).toBe('editing');
});

test('an item of an unknown format version is skipped and left on disk', async () => {
  const { files } = await launchOutbox();
  await files.writeText('outbox/item-1/manifest-0.json', '{"formatVersion":2,"revision":0}');

  const { getItems } = await launchOutbox({ files });

  expect(getItems()).toEqual([]);
  expect(files.contents.size).toBe(1);
});

test("deleteUserItems keeps other users' items", async () => {
  const { createEditor, files } = await launchOutbox({ userId: 'user-1' });
  await createEditor('text').saveText('First user');
  const outbox = await launchOutbox({ files, userId: 'user-2' });
  await outbox.createEditor('text').saveText('Second user');

  await outbox.store.deleteUserItems('user-2');

  expect((await launchOutbox({ files })).getItems()).toMatchObject([{ text: 'First user' }]);
});

test('the next launch finishes an interrupted deletion', async () => {
  const { createEditor, files } = await launchOutbox();
  const editor = createEditor('photo');
  await editor.addPages([{ uri: 'page-1' }]);
  jest.spyOn(files, 'deletePath').mockRejectedValueOnce(new Error('EIO'));
  await expect(editor.discardItem()).rejects.toThrow('EIO');

  await launchOutbox({ files });

  expect(files.contents.size).toBe(0);
});
