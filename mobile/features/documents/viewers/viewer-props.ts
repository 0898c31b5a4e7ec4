import type { DOMProps } from 'expo/dom';

/** What a viewer shows at the moment. Only a PDF has pages. */
export interface Reading {
  text: string;
  page?: number;
  pageCount?: number;
}

export type ViewerFailure = 'unreadable' | 'needs-password';

/** On phones these cross into a web view, so they are plain values and asynchronous functions. */
export interface ViewerProps {
  label: string;
  size: number;
  zoom: number;
  fontSize: number;
  textColor: string;
  linkColor: string;
  read(start: number, end: number): Promise<string | Uint8Array>;
  onReading(reading: Reading): Promise<void>;
  onFailed(failure: ViewerFailure): Promise<void>;
  dom?: DOMProps;
}

export const maxZoom = 4;

export const toBytes = (content: string | Uint8Array): Uint8Array =>
  typeof content === 'string' ? Uint8Array.from(atob(content), (letter) => letter.charCodeAt(0)) : content;
