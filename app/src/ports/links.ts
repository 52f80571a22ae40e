export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Returns the link that started the app. */
  getInitialUrl(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
