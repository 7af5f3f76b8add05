export interface UrlOpener {
  canOpenUrl(url: string): Promise<boolean>;
  /** Resolves with false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}
