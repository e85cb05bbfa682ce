import { type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { ColorScope } from '../ColorScope';
import { IsOverlayContext, OverlayOutlet } from '../OverlayProvider';
import { IsInModalContext } from './modalContext';

/** iOS drops a presentation that starts while another modal is being dismissed. */
export const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;

interface ModalLayerProps {
  label: string;
  /** Called for the backdrop, Android's Back and the Escape key. */
  onClose(): void;
}

/** A full-screen modal over a dimmed page. It is open for as long as it is mounted. */
export function ModalLayer({ label, onClose, children }: PropsWithChildren<ModalLayerProps>) {
  const { width, height } = useWindowDimensions();
  // An overlay often closes together with the modal under it, or while the share sheet is over it.
  // iOS then dismisses only one of the two view controllers, so there an overlay is a plain view.
  const isPlainView = useContext(IsOverlayContext) && Platform.OS === 'ios';
  const [isPresented, setIsPresented] = useState(isPlainView || MODAL_DISMISSAL_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setIsPresented(true), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const modal = (
    <Modal
      aria-label={label}
      isVisible={isPresented}
      coverScreen={!isPlainView}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onClose}
      style={{ margin: 0 }}
    >
      <ColorScope onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 web:cursor-default web:outline-none"
        />
        <IsInModalContext value>
          <IsOverlayContext value={false}>{children}</IsOverlayContext>
        </IsInModalContext>
        <OverlayOutlet />
      </ColorScope>
    </Modal>
  );
  if (!isPlainView) return modal;
  return (
    <View aria-modal className="absolute inset-0">
      {modal}
    </View>
  );
}
