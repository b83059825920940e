import { downloadFile, shareFile, shareText, uploadFile } from '../store/fileTransfers';

const transfers = { uploadFile, downloadFile, shareFile, shareText };

export const useFileTransfers = () => transfers;
