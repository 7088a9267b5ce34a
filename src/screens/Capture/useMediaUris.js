import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { getItemPath } from '../../services/outbox/itemFiles';

/** Return the URI of each file of an outbox item by file name, or undefined until they resolve. */
export function useMediaUris({ id, media }) {
  const { files } = useServices();
  const fileNames = media.map(file => file.fileName);
  const resolveEntry = async fileName => [
    fileName,
    await files.resolveUri(getItemPath(id, fileName)),
  ];
  return useQuery({
    queryKey: ['mediaUris', id, fileNames],
    queryFn: async () => Object.fromEntries(await Promise.all(fileNames.map(resolveEntry))),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  }).data;
}
