import { useRef } from 'react';
import { uploadFile } from '../store/fileTransfers';

/** Gives the server's url for a FileField's value. A form that is sent again does not upload again. */
export function useUploadOnce() {
  const uploaded = useRef(null);
  return async (file) => {
    if (file.fileUrl) return file.fileUrl;
    if (uploaded.current?.uri !== file.uri) {
      uploaded.current = { uri: file.uri, url: (await uploadFile(file)).url };
    }
    return uploaded.current.url;
  };
}
