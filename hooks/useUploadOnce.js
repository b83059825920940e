import { useRef } from 'react';
import { uploadFile } from '../store/fileTransfers';

/** Gives the server's url for a FileField's value. A form that is sent again does not upload again. */
export function useUploadOnce() {
  const uploaded = useRef(new Map());
  return async (file) => {
    if (file.fileUrl) return file.fileUrl;
    if (!uploaded.current.has(file.uri))
      uploaded.current.set(file.uri, (await uploadFile(file)).url);
    return uploaded.current.get(file.uri);
  };
}
