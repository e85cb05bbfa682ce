import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { type TextInputKeyPressEvent, View } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { TypesetView } from '../../../components/TypesetView';
import { MAX_STEM_LENGTH } from '../../../domain/bank/questionRules';
import {
  insertSnippet,
  type Snippet,
  type TextSelection,
} from '../../../domain/richText/insertSnippet';
import { parseMarkup } from '../../../domain/richText/parseMarkup';
import { listBrokenFormulas } from '../../../domain/richText/typesetText';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { useTypesetText } from '../../../hooks/useTypesetText';
import { type SnippetTarget, useEditor } from './editorContext';
import { readShortcut } from './readShortcut';
import { SHORTCUT_SNIPPETS } from './snippets';
import { useGrowingHeight } from './useGrowingHeight';

/** A formula is nearly always broken while it is being typed. */
const FORMULA_CHECK_DEBOUNCE_MS = 500;

interface MarkupFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: 'stem' | `options.${number}.text`;
  minLineCount: number;
  /** Called on Ctrl+K. */
  onMarkAsKey?(): void;
}

/** A field of rich text, into which the symbol row inserts at the cursor. */
export function MarkupField({
  name,
  minLineCount,
  onMarkAsKey,
  className,
  ...fieldProps
}: MarkupFieldProps) {
  const { t } = useLocale();
  const isWide = useIsWideLayout();
  const { form, snippetTargets, describeIssue, handleSaveShortcut } = useEditor();
  // Editing one option can make another a duplicate, or end that.
  const rules = name === 'stem' ? undefined : { deps: 'options' as const };
  const { field, fieldState } = useController({ control: form.control, name, rules });
  const { value } = field;
  const selection = useRef<TextSelection>({ start: value.length, end: value.length });
  // Set only after an insertion, because a permanently controlled selection jumps on Android.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const heightProps = useGrowingHeight(value, minLineCount);

  const richText = useMemo(() => parseMarkup(value.slice(0, MAX_STEM_LENGTH)), [value]);
  const typesetText = useTypesetText(richText, FORMULA_CHECK_DEBOUNCE_MS);
  const broken = listBrokenFormulas(typesetText).at(0);
  const formulaError =
    broken && t('bank.editor.brokenFormula', { tex: broken.text, reason: broken.formulaError });

  function handleInsert(snippet: Snippet) {
    const edited = insertSnippet(value, selection.current, snippet);
    form.setFocus(name);
    field.onChange(edited.text);
    selection.current = edited.selection;
    setForcedSelection(edited.selection);
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const key = readShortcut(event)?.key;
    const snippet = SHORTCUT_SNIPPETS.get(key);
    if (snippet) handleInsert(snippet);
    else if (key === 'k' && onMarkAsKey) onMarkAsKey();
    else return handleSaveShortcut(event);
    event.preventDefault();
  }

  const target: SnippetTarget = useRef(null);
  useImperativeHandle(target, () => handleInsert);
  useEffect(() => {
    snippetTargets.current.push(target);
    return () => {
      snippetTargets.current = snippetTargets.current.filter(other => other !== target);
    };
  }, [snippetTargets]);

  return (
    <View className={className}>
      <TextField
        {...fieldProps}
        ref={field.ref}
        multiline
        font="question"
        autoCorrect={false}
        value={value}
        error={describeIssue(fieldState.error) ?? formulaError}
        selection={forcedSelection}
        {...heightProps}
        onChangeText={text => {
          setForcedSelection(undefined);
          field.onChange(text);
        }}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onFocus={() => {
          snippetTargets.current = [...new Set([target, ...snippetTargets.current])];
        }}
        onKeyPress={handleKeyPress}
      />
      {!isWide && /[$\\]/.test(value) && <TypesetView text={typesetText} className="px-3 py-1.5" />}
    </View>
  );
}
