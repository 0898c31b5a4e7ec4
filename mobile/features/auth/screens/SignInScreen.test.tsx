import { render, screen, userEvent } from '@testing-library/react-native';
import { useDeviceSettings } from '@/lib/device-settings';
import { SignInScreen } from './SignInScreen';

test('a phone build without an address asks for one, and shows it at sign-in', async () => {
  render(<SignInScreen />);
  await userEvent.type(screen.getByLabelText('Server address'), 'ftp://staff.example.ch');
  await userEvent.press(screen.getByRole('button', { name: 'Connect' }));
  expect(await screen.findByText(/Enter a secure address/)).toBeOnTheScreen();

  screen.unmount();
  useDeviceSettings.setState({ serverUrl: 'https://staff.example.ch' });
  render(<SignInScreen />);
  expect(screen.getByRole('button', { name: 'staff.example.ch' })).toBeOnTheScreen();
});
