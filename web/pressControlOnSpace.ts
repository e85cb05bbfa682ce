const SELECTION_CONTROLS = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Handles `keydown`. react-native-web presses only buttons on Space, and scrolls for other roles. */
export function pressControlOnSpace(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(SELECTION_CONTROLS))
    return;
  event.preventDefault();
  if (!repeat) target.click();
}
