import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useWorkspace } from '../context/WorkspaceContext';

const CONTENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  csv: 'text/csv',
  eml: 'message/rfc822',
};

/** Return a mutation that downloads `{ path, fileName }` and opens it in the share sheet. */
export function useDocumentSharing() {
  const { http } = useWorkspace();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async ({ path, fileName }) => {
      const { uri } = await http.downloadFile(path, fileName);
      await sharing.shareFile({
        uri,
        fileName,
        contentType: CONTENT_TYPES[fileName.split('.').at(-1)],
      });
    },
  });
}
