import axios from 'axios';
import { fetchBlob } from './files';

const client = axios.create({ validateStatus: null });
const downloadUris = [];

export const fileTransfer = {
  async uploadFile({ url, headers, uri, fileName, contentType, fields, onProgress }) {
    const file = new File([await fetchBlob(uri)], fileName, { type: contentType });
    return client.postForm(
      url,
      { ...fields, file },
      { headers, onUploadProgress: ({ progress }) => onProgress?.(progress) },
    );
  },
  async downloadFile({ url, headers }) {
    const { status, data: blob } = await client.get(url, { headers, responseType: 'blob' });
    if (status >= 300) {
      return { status, data: await new Response(blob).json().catch(() => null) };
    }
    const uri = URL.createObjectURL(blob);
    downloadUris.push(uri);
    return { status, data: { uri } };
  },
  deleteDownloads: async () => downloadUris.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};
