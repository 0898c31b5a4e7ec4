import type { StatsFs } from 'node:fs';

export const freeBytes = ({ bavail, bsize }: StatsFs): number => bavail * bsize;

export const diskFullError = (): Error =>
  Object.assign(new Error('The disk is full, but for DISK_RESERVE_MB'), { code: 'ENOSPC' });
