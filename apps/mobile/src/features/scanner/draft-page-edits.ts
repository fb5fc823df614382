import type { DraftPage } from './scan-draft';

export function rotatePage(pages: DraftPage[], pageId: string): DraftPage[] {
  return pages.map((page) =>
    page.id === pageId ? { ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 } : page,
  );
}

export function deletePage(pages: DraftPage[], pageId: string): DraftPage[] {
  return pages.filter(({ id }) => id !== pageId);
}
