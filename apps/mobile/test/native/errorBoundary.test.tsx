import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Text } from '@/components/Text';

it('shows the fallback until a restart renders the children without an error', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderError = new Error('Render failed');
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw renderError;
    return <Text>Content</Text>;
  }

  render(<Content />, { wrapper: ErrorBoundary });
  expect(consoleError.mock.calls.flat()).toContain(renderError);
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
