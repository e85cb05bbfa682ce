/** TypeScript's DOM types omit the Navigation API. */
interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
}

/**
 * Makes the browser's Back close the top modal, as Android's does, instead of leaving the screen
 * under it. A browser without the Navigation API goes back as usual.
 */
export function closeModalOnBack(): void {
  const { navigation } = window as { navigation?: EventTarget };
  navigation?.addEventListener('navigate', event => {
    const { navigationType, userInitiated, cancelable } = event as NavigateEvent;
    const isUserTraversal = navigationType === 'traverse' && userInitiated;
    if (!isUserTraversal || !cancelable || !document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    // react-native-web asks the top modal to close when Escape is released.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  });
}
