import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Subscript from 'lucide-react-native/icons/subscript';
import Superscript from 'lucide-react-native/icons/superscript';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { PageColumn } from '../../../components/PageColumn';
import { Touchable } from '../../../components/Touchable';
import type { Snippet } from '../../../domain/richText/insertSnippet';
import { useLocale } from '../../../hooks/useLocale';
import { getSymbolSnippet, STYLE_SNIPPETS, SYMBOLS } from './snippets';

const STYLE_BUTTONS = [
  { name: 'bold', icon: Bold },
  { name: 'italic', icon: Italic },
  { name: 'subscript', icon: Subscript },
  { name: 'superscript', icon: Superscript },
  { name: 'code', icon: Code },
] as const;

interface SymbolRowProps {
  onInsert(snippet: Snippet): void;
  onAddPicture(): void;
}

export function SymbolRow({ onInsert, onAddPicture }: SymbolRowProps) {
  const { t } = useLocale();
  return (
    <View
      role="toolbar"
      aria-label={t('bank.symbols.title')}
      className="border-y border-divider bg-surface"
    >
      <PageColumn>
        <ScrollView horizontal keyboardShouldPersistTaps="always" className="-mx-3">
          <IconButton icon={ImagePlus} label={t('bank.symbols.picture')} onPress={onAddPicture} />
          <IconButton
            icon={SquareFunction}
            label={t('bank.symbols.formula')}
            onPress={() => onInsert(STYLE_SNIPPETS.formula)}
          />
          {SYMBOLS.map(symbol => (
            <Touchable
              key={symbol.name}
              aria-label={t(`bank.symbols.${symbol.name}`)}
              className="h-11 min-w-11 items-center justify-center rounded-full"
              onPress={() => onInsert(getSymbolSnippet(symbol))}
            >
              <AppText
                variant="custom"
                maxFontSizeMultiplier={1.3}
                className="font-question text-[18px]"
              >
                {symbol.glyph}
              </AppText>
            </Touchable>
          ))}
          <View className="mx-1 my-2.5 w-px bg-divider" />
          {STYLE_BUTTONS.map(({ name, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`bank.symbols.${name}`)}
              onPress={() => onInsert(STYLE_SNIPPETS[name])}
            />
          ))}
        </ScrollView>
      </PageColumn>
    </View>
  );
}
