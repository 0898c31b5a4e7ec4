import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Presented {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

interface Overlays {
  /** The ids of the open modals, rising. iOS shows a new modal only from inside the topmost one. */
  layers: number[];
  presented: Presented[];
}

export const useOverlays = create<Overlays>(() => ({ layers: [], presented: [] }));

let lastId = 0;
export const nextOverlayId = (): number => ++lastId;

/** Shows a dialog or a sheet from anywhere, and resolves to what it is closed with. */
export function present<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  const id = nextOverlayId();
  return new Promise((resolve) => {
    const close = (result?: Result) => {
      useOverlays.setState(({ presented }) => ({ presented: presented.filter((entry) => entry.id !== id) }));
      resolve(result);
    };
    useOverlays.setState(({ presented }) => ({
      presented: [...presented, { id, content: render(close), dismiss: () => close() }],
    }));
  });
}

export function dismissOverlays(): void {
  for (const { dismiss } of useOverlays.getState().presented) dismiss();
}
