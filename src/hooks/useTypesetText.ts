import { startTransition, useEffect, useMemo, useState } from 'react';
import type { RichText } from '../domain/richText/richText';
import type { TypesetText } from '../domain/richText/typesetText';
import { typesetFromCache, typesetRichText } from '../services/richText/typesetMarkup';
import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';

/** When any debounced text last changed. In a list, that is when a row last scrolled into view. */
let lastChangeAt = 0;

/**
 * Returns `richText` typeset. A new formula reads as plain text until no debounced text has
 * changed for `debounceMs`, so that typing and scrolling do not wait for MathJax.
 */
export function useTypesetText(richText: RichText, debounceMs = 0): TypesetText {
  const { loadFont } = useAppServices().platform;
  const { showError } = useFeedback();
  const cached = useMemo(() => typesetFromCache(richText), [richText]);
  const [resolved, setResolved] = useState<{ source: RichText; text: TypesetText }>();

  useEffect(() => {
    if (debounceMs > 0) lastChangeAt = performance.now();
    if (cached.isComplete) return undefined;
    let isCurrent = true;
    let timer = setTimeout(typesetWhenIdle, debounceMs);

    function typesetWhenIdle() {
      const remainingMs = lastChangeAt + debounceMs - performance.now();
      if (remainingMs > 0) {
        timer = setTimeout(typesetWhenIdle, remainingMs);
        return;
      }
      typesetRichText(richText, loadFont).then(text => {
        if (isCurrent) startTransition(() => setResolved({ source: richText, text }));
      }, showError);
    }

    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [richText, cached, debounceMs, loadFont, showError]);

  return resolved?.source === richText ? resolved.text : cached.text;
}
