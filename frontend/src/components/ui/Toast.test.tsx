import { act, render, screen, within } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { showToast } from '@/utils/toast';

import { Overlay } from './Overlay';
import { ToastHost } from './Toast';

function Layers({ isOverlayOpen }: { isOverlayOpen: boolean }) {
  return (
    <SafeAreaProvider>
      {isOverlayOpen && <Overlay label="Diálogo" position="center" onClose={jest.fn()} />}
      <ToastHost />
    </SafeAreaProvider>
  );
}

test('a toast moves into an opening overlay and outlives it', () => {
  jest.useFakeTimers();
  render(<Layers isOverlayOpen={false} />);
  act(() => showToast('Guardado'));

  screen.rerender(<Layers isOverlayOpen />);
  expect(screen.getAllByText('Guardado')).toHaveLength(1);
  expect(within(screen.getByLabelText('Diálogo')).getByText('Guardado')).toBeOnTheScreen();

  screen.rerender(<Layers isOverlayOpen={false} />);
  expect(screen.getByText('Guardado')).toBeOnTheScreen();

  screen.rerender(<Layers isOverlayOpen />);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Guardado')).toBeNull();
});
