import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { loadRenderer } from './renderer';
import type { Renderer } from './renderer/types';

/** Shared by every map. A failure is not kept, so the next map to open tries again. */
let loading: Promise<Renderer> | null = null;

function loadOnce(): Promise<Renderer> {
  loading ??= loadRenderer().catch((error: unknown) => {
    loading = null;
    throw error;
  });
  return loading;
}

/** Null until the map's files have been checked. A failure goes to the error boundary. */
export function useRenderer(): Renderer | null {
  const [renderer, setRenderer] = useState<Renderer | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadOnce().then(setRenderer, showBoundary);
  }, [showBoundary]);
  return renderer;
}
