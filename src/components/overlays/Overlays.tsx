import { ConfirmHost } from './ConfirmHost';
import { createLayers } from './layers';
import { ToastHost } from './ToastHost';

const useIsCovered = createLayers();

/** Toasts and questions. A sheet hides all that is outside it, so each has its own, and only the top one draws. */
export function Overlays({ inSheet }: { inSheet?: boolean }) {
  if (useIsCovered({ isGround: !inSheet })) {
    return null;
  }
  return (
    <>
      <ToastHost />
      <ConfirmHost />
    </>
  );
}
