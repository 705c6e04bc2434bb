import type { FileAdapter, PickedFile } from '@/adapters/files';
import type { Attachment } from '@/repositories/file-repository';

export function createTestFileAdapter(): FileAdapter {
  return {
    pickFiles: jest.fn(async () => []),
    appendToForm: jest.fn(async () => undefined),
    downloadFile: jest.fn(async ({ name }) => ({ status: 200, uri: `file:///cache/${name}` })),
    writeTextFile: jest.fn(async (name) => `file:///cache/${name}`),
    shareFile: jest.fn(async () => undefined),
    clearCache: jest.fn(async () => undefined),
  };
}

export function createPickedFile(name = 'دليل التشغيل.pdf', size = 2_500_000): PickedFile {
  return { uri: `file:///picked/${name}`, name, contentType: 'application/pdf', size };
}

export function createAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: 'file-1',
    name: 'دليل التشغيل.pdf',
    content_type: 'application/pdf',
    size: 2_500_000,
    width: null,
    height: null,
    url: '/files/file-1',
    thumbnail_url: null,
    ...overrides,
  };
}
