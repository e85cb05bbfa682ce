import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { BaseProviders } from '../../src/components/BaseProviders';
import { ConfirmationDialog } from '../../src/components/ConfirmationDialog';
import { Dialog } from '../../src/components/Dialog';
import { MODAL_DISMISSAL_MS } from '../../src/components/ModalLayer';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createTestPlatform } from './support/createTestPlatform';

test('on iOS, a confirmation over a dialog presents no second native modal', async () => {
  jest.useFakeTimers();
  render(
    <BaseProviders
      services={createDeviceServices(createTestPlatform())}
      overlays={<ConfirmationDialog />}
    >
      <Dialog title="Note" hasUnsavedChanges onClose={() => undefined} />
    </BaseProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(MODAL_DISMISSAL_MS));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Discard' })).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
