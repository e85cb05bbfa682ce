import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BaseProviders } from '../src/components/BaseProviders';
import { ErrorState } from '../src/components/ErrorState';
import { buildPublicUrl, type PublicLink } from '../src/domain/classroom/links';
import { publicTranslations } from '../src/i18n/publicTranslations';
import { createWebBasePlatform } from '../src/platform/web/base';
import { createBaseServices } from '../src/services/createBaseServices';
import { mountRoot } from './mountRoot';

type PageRenderer = (code: string | undefined, openCode: (code?: string) => void) => ReactNode;

/** Keeps the code in the URL, so that a reload returns to the same session. */
function PublicRouter({ link, renderPage }: { link: PublicLink; renderPage: PageRenderer }) {
  const [currentCode, setCurrentCode] = useState(link.code);
  return renderPage(currentCode, code => {
    history.replaceState(null, '', buildPublicUrl(location.origin, { page: link.page, code }));
    setCurrentCode(code);
  });
}

/** Mounts a page that needs no account, without navigation or a workspace. */
export function mountPublicPage(link: PublicLink, renderPage: PageRenderer): void {
  mountRoot(
    <BaseProviders services={createBaseServices(createWebBasePlatform(), publicTranslations)}>
      <ErrorBoundary
        fallbackRender={({ error }) => (
          <ErrorState error={error} onRetry={() => location.reload()} />
        )}
      >
        <PublicRouter link={link} renderPage={renderPage} />
      </ErrorBoundary>
    </BaseProviders>,
  );
}
