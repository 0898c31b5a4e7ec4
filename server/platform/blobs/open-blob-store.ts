import { join } from 'node:path';
import type { Config } from '../config';
import type { BlobStore } from './blob-store';
import { createDiskBlobStore } from './disk-blob-store';
import { createS3BlobStore } from './s3-blob-store';

/** Files stop at twice the reserve, so that messages go on for a while after uploads have stopped. */
export const openBlobStore = ({ s3, dataDir, diskReserveBytes }: Config): BlobStore =>
  s3 ? createS3BlobStore(s3) : createDiskBlobStore(join(dataDir, 'media'), 2 * diskReserveBytes);
