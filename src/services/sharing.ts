interface DownloadSource {
  url: string;
  headers: Record<string, string>;
}

/** The system share sheet. */
export interface Sharing {
  shareImage(pngUri: string, fileName: string): Promise<void>;
  /** Streams `source` into a file and shares that. Rejects when the response status is not 2xx. */
  shareDownload(source: DownloadSource, fileName: string, mimeType: string): Promise<void>;
  shareText(text: string, title: string): Promise<void>;
}
