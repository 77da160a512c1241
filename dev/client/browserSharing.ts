import type { Sharing } from '../../src/services/sharing';

async function downloadFile(uri: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Desktop browsers have no share sheet, so everything is downloaded. */
export const browserSharing: Sharing = {
  shareImage: downloadFile,
  shareFile: (content, fileName, mimeType) =>
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName),
  shareText: (text, title) => browserSharing.shareFile(text, `${title}.txt`, 'text/plain'),
};
