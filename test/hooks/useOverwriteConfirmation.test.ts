import { createElement } from 'react';
import { act, create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';
import { useOverwriteConfirmation } from '../../src/hooks/useOverwriteConfirmation';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
vi.mock('../../src/hooks/useLocale', () => ({ useLocale: () => ({ t: String }) }));
vi.mock('../../src/hooks/useFeedback', () => ({
  useFeedback: () => ({ requestConfirmation: async () => false }),
}));

/** Opens a form on version 1 of a record and saves it at `updatedAt`, declining any prompt. */
async function confirmSave(updatedAt: number): Promise<boolean> {
  let confirmOverwrite;
  function Form(record: { updatedAt: number }) {
    confirmOverwrite = useOverwriteConfirmation([{ ...record, id: 'question' }]);
    return null;
  }
  const renderer = await act(() => create(createElement(Form, { updatedAt: 1 })));
  await act(() => renderer.update(createElement(Form, { updatedAt })));
  return confirmOverwrite();
}

test('a form saves over an unchanged record without asking', async () => {
  expect(await confirmSave(1)).toBe(true);
});

test('a form asks before saving over a record that changed while it was open', async () => {
  expect(await confirmSave(2)).toBe(false);
});
