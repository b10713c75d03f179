import type { SharedFile, SharingService } from '@kinroam/app/src/services/platform/sharing';

async function downloadFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  const data = encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharingService: SharingService = {
  shareText: (text) => downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
  // A download leaves no copy with the app.
  deleteSharedFiles: async () => {},
};
