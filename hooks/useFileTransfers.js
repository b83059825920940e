import { downloadFile, shareFile, uploadFile } from '../store/fileTransfers';

const transfers = { uploadFile, downloadFile, shareFile };

export const useFileTransfers = () => transfers;
