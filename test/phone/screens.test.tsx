import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { DevTools } from '../../dev/DevTools';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createSignedInPlatform, createTestPlatform } from './support/createTestPlatform';

const WAIT_OPTIONS = { timeout: 120_000 };

/** On a phone, a string outside a Text component crashes the app. */
function findStringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(findStringsOutsideText);
}

async function openScreen({ routeName, params }): Promise<void> {
  await act(async () => navigationRef.resetRoot({ routes: [{ name: routeName, params }] }));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), WAIT_OPTIONS);
}

test('the welcome screen leads to the sign-in form', async () => {
  render(<App platform={createTestPlatform()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }, WAIT_OPTIONS));
  expect(await screen.findByLabelText('Email address')).toBeTruthy();
});

test('every signed-in screen renders the demo term without an error', async () => {
  const platform = await createSignedInPlatform();
  const consoleError = jest.spyOn(console, 'error');
  render(
    <App platform={platform}>
      <DevTools />
    </App>,
  );
  await screen.findByText('Preparing the demo term', {}, WAIT_OPTIONS);
  await waitFor(
    () => expect(screen.queryAllByText('Preparing the demo term').length).toBe(0),
    WAIT_OPTIONS,
  );

  for (const target of await globalThis.listScreenTargets()) {
    await openScreen(target);
    expect({
      url: target.url,
      crashes: platform.crashReporter.reportError.mock.calls,
      bareStrings: [screen.toJSON()].flat().flatMap(findStringsOutsideText),
      errorStateCount: screen.queryAllByText('That did not work').length,
    }).toEqual({ url: target.url, crashes: [], bareStrings: [], errorStateCount: 0 });
  }
  expect(consoleError).not.toHaveBeenCalled();
});
