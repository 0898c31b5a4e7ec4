export interface TranslationRequest {
  text: string;
  targetLang: string;
  /** Assumed when the text is too short to tell. */
  likelyLang: string;
}

export interface Engine {
  /** Part of the cache's key. */
  name: string;
  isInstalled(): boolean;
  languages(): Promise<string[]>;
  translate(request: TranslationRequest): Promise<string>;
  stop?(): void;
}
