import { useFollowTaps } from '../taps';
import { AccountNotice } from './AccountNotice';

/** On every screen, which also makes it the place from which a tapped notification is opened. */
export function NotificationStrip() {
  useFollowTaps();
  return <AccountNotice />;
}
