export const element = <Kind extends HTMLElement>(id: string): Kind => document.getElementById(id) as Kind;

/** The page is the document's link with `/viewer` added, under the same token. */
export const documentUrl = (suffix: string): string => location.pathname.replace(/\/viewer$/, suffix) + location.search;

export function offerDownload(message: string): void {
  element('message').textContent = message;
  const link = element<HTMLAnchorElement>('download');
  link.href = documentUrl('/download');
  link.hidden = false;
  element('notice').hidden = false;
}
