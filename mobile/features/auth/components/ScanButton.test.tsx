import { act, render, screen, userEvent } from '@testing-library/react-native';
import { accessLinkOf } from '@/lib/access-link';
import { SignInScreen } from '../screens/SignInScreen';

let mockScan;
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: true }],
  CameraView({ onBarcodeScanned }) {
    mockScan = onBarcodeScanned;
    return null;
  },
}));

test('scanning a letter sets the server and fills in sign-in, and other codes do nothing', async () => {
  render(<SignInScreen />);
  await userEvent.press(screen.getByRole('button', { name: 'Scan access letter' }));
  act(() => mockScan({ data: 'https://example.ch/menu' }));
  expect(screen.getByText('This is not the code of an access letter.')).toBeOnTheScreen();

  const credentials = { companyCode: 'sonnhalde', username: 'zoé.müller', password: 'k7mp-2xqa-h9tw' };
  await act(async () => mockScan({ data: accessLinkOf('https://staff.example.ch', credentials) }));
  expect(screen.getByRole('button', { name: 'staff.example.ch' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('zoé.müller');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('k7mp-2xqa-h9tw');
});
