import type { Pdfium } from './pdfium/memory';

export interface TaskContext {
  pdfium: Pdfium;
  /** Restarts the task's timeout. Called once per page or image, so the limit scales with them. */
  reportProgress: () => void;
}
