import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

interface OverlayRegistry {
  overlays: ReactNode;
  topOutletId: string | undefined;
  registerOutlet(outletId: string): () => void;
}

const OverlayContext = createContext<OverlayRegistry | null>(null);

/** True for the overlays themselves, whose parent view always fills the screen. */
export const IsOverlayContext = createContext(false);

/** Renders the app-wide overlays while it is the most recently mounted outlet. */
export function OverlayOutlet() {
  const outletId = useId();
  const registry = useContext(OverlayContext);
  const registerOutlet = registry?.registerOutlet;
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);
  if (registry?.topOutletId !== outletId) return null;
  // An overlay's own modal must not become an outlet for the overlays.
  return (
    <OverlayContext value={null}>
      <IsOverlayContext value>{registry.overlays}</IsOverlayContext>
    </OverlayContext>
  );
}

/**
 * Shows `overlays` (toast, confirmation and so on) inside the topmost open modal, or at the root
 * when none is open, because iOS presents a modal only from the one that is already on top.
 */
export function OverlayProvider({
  overlays,
  children,
}: PropsWithChildren<{ overlays: ReactNode }>) {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);
  const registry = useMemo(
    () => ({ overlays, topOutletId: outletIds.at(-1), registerOutlet }),
    [overlays, outletIds, registerOutlet],
  );
  return (
    <OverlayContext value={registry}>
      {children}
      <OverlayOutlet />
    </OverlayContext>
  );
}
