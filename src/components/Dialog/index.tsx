import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';

interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons in a row under the scrolling content. Give each `className="grow"`. */
  actions?: ReactNode;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet on a phone and a centred dialog on a wide screen. Mount it to open it. */
export function Dialog({
  title,
  onClose,
  actions,
  hasUnsavedChanges = false,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useLocale();
  const { KeyboardInsetView } = useBaseServices().platform;
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <ModalLayer label={title} onClose={requestClose}>
      <KeyboardInsetView>
        <View style={{ height: insets.top + 2 * layout.gutter }} className="pointer-events-none" />
        <View
          style={{ paddingBottom: layout.gutter + (isWide ? 0 : insets.bottom) }}
          className={clsx(
            'mt-auto w-full shrink self-center bg-surface',
            isWide ? 'mb-auto max-h-[88%] max-w-[520px] rounded-2xl' : 'rounded-t-[20px]',
          )}
        >
          <View className="flex-row items-center gap-2 pl-4 pr-2 pt-2">
            <AppText variant="heading" headingLevel={2} className="flex-1 py-2">
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4 py-1">{children}</View>
          </ScrollView>
          {actions ? <View className="flex-row flex-wrap gap-3 px-4 pt-4">{actions}</View> : null}
        </View>
      </KeyboardInsetView>
    </ModalLayer>
  );
}
