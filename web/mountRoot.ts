import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import '../global.css';
import { closeModalOnBack } from './closeModalOnBack';
import './page.css';
import { pressControlOnSpace } from './pressControlOnSpace';

export function mountRoot(app: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id "root"');
  document.addEventListener('keydown', pressControlOnSpace, { capture: true });
  closeModalOnBack();
  createRoot(container).render(app);
}
