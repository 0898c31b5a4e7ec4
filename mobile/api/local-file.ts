/** A file on this device: a file URI on phones, a blob URL on the web. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}
