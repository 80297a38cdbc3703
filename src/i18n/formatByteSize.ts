import type { Language } from '@/logic/types';

const BYTES_PER_MEGABYTE = 1e6;
const MEGABYTES_PER_GIGABYTE = 1000;

/** `52 MB` or `1.2 GB`, in the decimal units of a phone's storage settings. Megabytes are rounded up. */
export function formatByteSize(sizeBytes: number, language: Language): string {
  const megabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  if (megabytes < MEGABYTES_PER_GIGABYTE) return `${megabytes} MB`;
  const gigabytes = megabytes / MEGABYTES_PER_GIGABYTE;
  return `${gigabytes.toLocaleString(language, { maximumFractionDigits: 1 })} GB`;
}
