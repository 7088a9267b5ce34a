import axios from 'axios';
import { createHttp } from '../../src/api/createHttp';
import { CaptureEditor } from '../../src/services/outbox/CaptureEditor';
import { OutboxStore } from '../../src/services/outbox/OutboxStore';
import { OutboxUploader } from '../../src/services/outbox/OutboxUploader';
import { TokenStore } from '../../src/services/TokenStore';
import { createFakeServices } from './createFakeServices';
import { FakeCaptureServer } from './FakeCaptureServer';
import { createFakeFiles } from './fakeFiles';
import { createFakeRecorder } from './fakeRecorder';

async function createSignedInServices(files, server) {
  axios.defaults.adapter = ({ url, headers, data }) =>
    server.sendRequest({ path: url, headers, body: data && JSON.parse(data) });
  const services = createFakeServices({
    serverUrl: '',
    files,
    recorder: createFakeRecorder(files),
  });
  services.fileTransfer.uploadFile = ({ url, headers, uri, fields, onProgress }) => {
    onProgress(0.5);
    const body = { ...fields, content: files.contents.get(uri) };
    return server.sendRequest({ path: url, headers, body });
  };
  const tokenStore = new TokenStore(services);
  await tokenStore.startSession(server.tokens);
  return { ...services, tokenStore, http: createHttp(services, tokenStore) };
}

/** Start the outbox as an offline app does. Pass an earlier result's `files` and `server` to restart. */
export async function launchOutbox({
  files = createFakeFiles(),
  server = new FakeCaptureServer(),
  userId = 'user-1',
} = {}) {
  const services = await createSignedInServices(files, server);
  const store = new OutboxStore(files);
  await store.loadItems();
  const uploader = new OutboxUploader({ services, store, userId, onSubmitted() {} });
  const createEditor = (kind, id = services.generateUuid()) =>
    new CaptureEditor(services, store, { id, kind, userId, workspaceId: 'workspace-1' });
  return { files, server, services, store, uploader, createEditor, getItems: store.items.getValue };
}
