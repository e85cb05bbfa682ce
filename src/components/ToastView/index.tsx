import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useBaseServices } from '../../hooks/useBaseServices';
import { shadows } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const DURATIONS_MS = { good: 3000, bad: 8000 };

export function ToastView() {
  const { toastStore } = useBaseServices();
  const toast = useStore(toastStore, state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  const isError = toast.tone === 'bad';
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: insets.top + 6 }}
    >
      <View
        role={isError ? 'alert' : 'status'}
        style={shadows.floating}
        className="max-w-full flex-row items-center gap-2.5 rounded-xl border border-outline bg-dock px-4 py-3"
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color="gold" />
        <AppText variant="smallStrong" color="on-dock" className="max-w-[480px] shrink">
          {toast.text}
        </AppText>
      </View>
    </View>
  );
}
