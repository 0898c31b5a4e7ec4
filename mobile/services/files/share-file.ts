import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type FileToShare = { name: string; mimeType: string } & ({ uri: string } | { bytes: Uint8Array<ArrayBuffer> });

export const sharedFolderName = 'shared';

/** Opens the system's share sheet, with the file under its real name. */
export async function shareFile(file: FileToShare): Promise<void> {
  // Android's receiver reads the file after the sheet has closed, so a copy stays until the next share.
  const folder = new Directory(Paths.cache, sharedFolderName);
  if (folder.exists) folder.delete();
  folder.create();
  // The library leaves characters such as [ and | unescaped, and Android then refuses the address.
  const copy = new File(folder.uri + encodeURIComponent(file.name.replace(/[/\\]/g, '-')));
  if ('uri' in file) new File(file.uri).copy(copy);
  else copy.write(file.bytes);
  await shareAsync(copy.uri, { mimeType: file.mimeType });
}
