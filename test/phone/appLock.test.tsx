import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { MINUTE_MS, systemClock } from '../../src/domain/common/time';
import { createSignedInPlatform } from './support/createTestPlatform';

const WAIT_OPTIONS = { timeout: 60_000 };

const pressText = async (text: string) =>
  fireEvent.press(await screen.findByText(text, {}, WAIT_OPTIONS));

function changeAppState(state: string): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

test('the lock covers an open dialog, which keeps its text until the user unlocks', async () => {
  const platform = await createSignedInPlatform();
  render(<App platform={platform} />);
  await pressText('Settings');
  fireEvent.press(
    await screen.findByRole('switch', { name: /App lock/, disabled: false }, WAIT_OPTIONS),
  );
  await screen.findByRole('switch', { name: /App lock/, checked: true }, WAIT_OPTIONS);
  await pressText('Institution');
  const [modal] = await screen.findAllByLabelText('Institution', {}, WAIT_OPTIONS);
  const dialog = within(modal);
  fireEvent.changeText(dialog.getByLabelText('Name of your university or school'), 'Unsaved');

  jest.spyOn(platform.deviceLock, 'authenticateUser').mockResolvedValueOnce(false);
  await changeAppState('background');
  jest.spyOn(systemClock, 'now').mockImplementation(() => Date.now() + MINUTE_MS);
  await changeAppState('active');
  const unlockButton = await dialog.findByText('Unlock', {}, WAIT_OPTIONS);

  await act(async () => fireEvent.press(unlockButton));
  expect(screen.queryByText('Unlock')).toBeNull();
  expect(dialog.getByDisplayValue('Unsaved')).toBeTruthy();
});
