import type { ReactElement } from 'react';
import type { DocumentViewProps } from './twins';

export function DocumentView({ title, link }: DocumentViewProps): ReactElement {
  return <iframe title={title} src={link.viewer_url} style={{ flex: 1, border: 0 }} />;
}
