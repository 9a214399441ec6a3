import { fireEvent, render, screen } from '@testing-library/react-native';
import { createGoogleIdToken, TEST_ACCOUNTS_BY_ID } from '../../../../dev/accounts';
import { testGoogleSignIn } from '../../../../dev/native/testLogin';
import { TestLoginChooser } from '../../../../dev/native/TestLoginChooser';

it.each([
  [/US seller/i, createGoogleIdToken(TEST_ACCOUNTS_BY_ID.seller)],
  [/Cancel/i, null],
])('resolves getIdToken and closes the chooser when %s is pressed', async (name, expectedToken) => {
  const idToken = testGoogleSignIn.getIdToken();
  render(<TestLoginChooser />);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await idToken).toBe(expectedToken);
  expect(screen.queryByRole('button')).toBeNull();
});
