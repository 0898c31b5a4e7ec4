import { createContext } from 'react';

interface ScreenPlace {
  /** Whether the drawer lists this screen. It then has the menu button in place of Back. */
  isInMenu: boolean;
  /** Absent while the drawer stays open. */
  openMenu?(): void;
}

export const ScreenPlaceContext = createContext<ScreenPlace>({ isInMenu: false });
