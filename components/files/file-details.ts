import type { IconName } from '@/components/ui/icon';
import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '@/constants/files';

const MEDIA_ICONS: Record<string, IconName> = {
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'musical-notes-outline',
};

export function getFileIcon(contentType: string): IconName {
  return MEDIA_ICONS[contentType.split('/')[0] ?? ''] ?? 'document-text-outline';
}

function formatFileSize(size: number): string {
  if (size < BYTES_PER_MEGABYTE) return `${Math.ceil(size / BYTES_PER_KILOBYTE)} KB`;
  return `${Number((size / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}

export function splitFileName(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ''] = /^(.+)\.([a-z0-9]{1,5})$/i.exec(name) ?? [];
  return { stem, extension };
}

/** Returns text such as "PDF · 2.4 MB". */
export function formatFileDetails({ name, size }: { name: string; size: number }): string {
  const { extension } = splitFileName(name);
  return [extension.toUpperCase(), formatFileSize(size)].filter(Boolean).join(' · ');
}
