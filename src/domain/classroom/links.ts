/** The first path segment of the student pages, and of the projector page. */
type PublicPage = 'join' | 'show';

export interface PublicLink {
  page: PublicPage;
  /** A typed code or a QR token. */
  code?: string;
}

const PUBLIC_PATH = /^\/(join|show)(?:\/([^/?#]*))?\/?(?:[?#].*)?$/i;

export function parsePublicPath(path: string): PublicLink | null {
  const match = PUBLIC_PATH.exec(path);
  return match && { page: match[1].toLowerCase() as PublicPage, code: match[2] || undefined };
}

export function buildPublicUrl(serverUrl: string, { page, code }: PublicLink): string {
  return [serverUrl, page, code].filter(Boolean).join('/');
}

/** The link as someone would type it, without its scheme. */
export function formatPublicUrl(serverUrl: string, link: PublicLink): string {
  return buildPublicUrl(serverUrl, link).replace(/^https?:\/\//, '');
}

/**
 * Returns the token in a scanned join link, or null for any other QR code. The host is ignored,
 * because one server can have several addresses and the token goes only to the app's own server.
 */
export function parseScannedLink(text: string): string | null {
  const link = parsePublicPath(text.replace(/^https?:\/\/[^/]+/i, ''));
  return link?.page === 'join' ? (link.code ?? null) : null;
}
