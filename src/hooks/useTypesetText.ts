import { startTransition, useEffect, useMemo, useState } from 'react';
import type { RichText } from '../domain/richText/richText';
import type { TypesetText } from '../domain/richText/typesetText';
import { typesetFromCache, typesetRichText } from '../services/richText/typesetMarkup';
import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';

/**
 * Returns `richText` typeset. A new formula reads as plain text until `richText` has been
 * unchanged for `debounceMs`, so that typing and scrolling do not wait for MathJax.
 */
export function useTypesetText(richText: RichText, debounceMs = 0): TypesetText {
  const { loadFont } = useAppServices().platform;
  const { showError } = useFeedback();
  const cached = useMemo(() => typesetFromCache(richText), [richText]);
  const [resolved, setResolved] = useState<{ source: RichText; text: TypesetText }>();

  useEffect(() => {
    if (cached.isComplete) return undefined;
    let isCurrent = true;
    const timer = setTimeout(() => {
      typesetRichText(richText, loadFont).then(text => {
        if (isCurrent) startTransition(() => setResolved({ source: richText, text }));
      }, showError);
    }, debounceMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [richText, cached, debounceMs, loadFont, showError]);

  return resolved?.source === richText ? resolved.text : cached.text;
}
