import { getDocumentAsync } from 'expo-document-picker';

/** `{ uri, name, type, size }`, or null if cancelled. Android gives CSV files many types, so any is offered. */
export async function pickSpreadsheet() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ uri, name, mimeType, size }] = assets;
  return { uri, name, type: mimeType ?? 'application/octet-stream', size };
}
