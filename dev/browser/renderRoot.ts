import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(element: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('Element not found: id=root');
  createRoot(container).render(element);
}
