import { createContext, Fragment } from 'react';
import { useOverlays } from '@/lib/overlays';
import { Toasts } from './Toasts';

/** True directly inside a host, where a view can cover the whole window. */
export const IsHostedContext = createContext(false);

/** Draws what `present` was given while this layer was on top, and the toasts while it is. Layer 0 is the app. */
export function OverlayHost({ layer }: { layer: number }) {
  const { layers, presented } = useOverlays();
  const nextLayer = layers.find((id) => id > layer) ?? Infinity;
  return (
    <IsHostedContext value>
      {presented.map(({ id, content }) => id > layer && id < nextLayer && <Fragment key={id}>{content}</Fragment>)}
      {/* The header's buttons must stay within reach, and under an overlay, those of a tall sheet. */}
      {nextLayer === Infinity && <Toasts isOverHeader={layer > 0} />}
    </IsHostedContext>
  );
}
