import type { ModuleId } from '@contract/module-ids';

export interface PushNotification {
  /** A later one with the same id takes its place. */
  id: string;
  /** `null` for notices about the account. */
  module: ModuleId | null;
  title: string;
  body?: string;
  /** The screen that a tap opens. */
  href: string;
  /** What it is about, so that whoever raised it can tell when it is out of date. */
  subject: { storedId: string } | { chatId: string; seq: number };
  /** Found while catching up, and so not worth a banner. */
  wasMissed: boolean;
  /** Only corrects the words of the one that it replaces, without a sound. */
  isSilent?: boolean;
}

/** `unavailable` where the browser or the address has no system notifications. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

/** How notifications reach this device. The app presents whatever comes out of it. */
export interface Push {
  /** Asks for the right to notify, unless that is decided. */
  register(): Promise<PushPermission>;
  onNotification(listener: (notification: PushNotification) => void): () => void;
}

/** The system's own list of notifications, and the number on the app's icon. */
export interface SystemTray {
  /** Browsers show their question only after a tap. */
  asksOnlyAfterTap: boolean;
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** `channel` names the kind in Android's settings. */
  show(notification: PushNotification, channel: string): Promise<void>;
  /** Also those of an earlier start. */
  list(): Promise<PushNotification[]>;
  dismiss(id: string): Promise<void>;
  setBadge(count: number): Promise<void>;
  /** Also for the tap that started the app. */
  onTap(listener: (notification: PushNotification) => void): void;
}
