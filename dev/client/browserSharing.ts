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
  async shareDownload({ url, headers }, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
    await downloadFile(URL.createObjectURL(await response.blob()), fileName);
  },
  shareText: (text, title) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/plain' })), `${title}.txt`),
};
