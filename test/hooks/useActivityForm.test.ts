import { createElement } from 'react';
import { useController } from 'react-hook-form';
import { act, create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';
import { useActivityForm } from '../../src/screens/live/editor/useActivityForm';
import { buildQuiz } from '../support/buildActivities';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
vi.mock('../../src/hooks/useLocale', () => ({ useLocale: () => ({ t: String }) }));
vi.mock('../../src/hooks/useFeedback', () => ({
  useFeedback: () => ({ requestConfirmation: async () => false }),
}));

/** Opens the form on a stored draft. Every prompt is declined. */
async function openForm() {
  let form;
  let titleField;
  function Form({ title, updatedAt, submitted = undefined }) {
    form = useActivityForm({ ...buildQuiz({ title }), updatedAt }, submitted);
    titleField = useController({ control: form.control, name: 'title' }).field;
    return null;
  }
  const renderer = await act(() => create(createElement(Form, { title: 'Stored', updatedAt: 1 })));
  return {
    getTitle: () => titleField.value,
    isDirty: () => form.isDirty,
    typeTitle: title => act(async () => titleField.onChange(title)),
    storeTitle: (title, submitted = undefined) =>
      act(async () => renderer.update(createElement(Form, { title, updatedAt: 2, submitted }))),
    async submitForm() {
      const saveDefinition = vi.fn();
      await act(() => form.createSubmitHandler(saveDefinition)());
      return saveDefinition;
    },
  };
}

test('typed text survives a draft that arrives by sync', async () => {
  const form = await openForm();
  await form.typeTitle('Typed');
  await form.storeTitle('Synced');
  expect(form.getTitle()).toBe('Typed');
});

test('saving over a synced draft needs confirmation', async () => {
  const form = await openForm();
  await form.typeTitle('Typed');
  await form.storeTitle('Synced');
  expect(await form.submitForm()).not.toHaveBeenCalled();
});

test('an unedited form takes the synced draft, and saves it without confirmation', async () => {
  const form = await openForm();
  await form.storeTitle('Synced');
  expect(await form.submitForm()).toHaveBeenCalledWith(buildQuiz({ title: 'Synced' }));
});

test('the form is clean once its own submission is stored', async () => {
  const form = await openForm();
  await form.typeTitle('Typed');
  await form.storeTitle('Typed', buildQuiz({ title: 'Typed' }));
  expect(form.isDirty()).toBe(false);
});
