/** The system share sheet. */
export interface Sharing {
  shareImage(pngUri: string, fileName: string): Promise<void>;
  shareFile(content: string | Uint8Array<ArrayBuffer>, fileName: string, mimeType: string): Promise<void>;
  shareText(text: string, title: string): Promise<void>;
}
