import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from '@/api/local-file';

/** Opens the system's file picker. Cancelling gives an empty list. */
export async function pickFiles({
  multiple = false,
  type = '*/*',
}: { multiple?: boolean; type?: string | string[] } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple, type, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    size: size ?? 0,
  }));
}
