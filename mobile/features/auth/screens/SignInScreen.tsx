import { builtInServerUrl } from '@/api/built-in-server';
import { useDeviceSettings } from '@/lib/device-settings';
import { useSession } from '@/lib/session/session';
import { CredentialsStep } from '../components/CredentialsStep';
import { NewPasswordStep } from '../components/NewPasswordStep';
import { ServerStep } from '../components/ServerStep';
import { useLetter } from '../logic/letter';

const setServer = (serverUrl: string) => void useDeviceSettings.setState({ serverUrl });

export function SignInScreen() {
  const session = useSession();
  const { serverUrl } = useDeviceSettings();
  const { credentials } = useLetter();
  if (session.phase === 'choosing-password') return <NewPasswordStep />;
  if (!builtInServerUrl && !serverUrl) return <ServerStep onFound={setServer} />;
  return (
    <CredentialsStep
      key={credentials?.password}
      filledIn={credentials}
      reason={session.phase === 'signed-out' ? session.reason : undefined}
      server={builtInServerUrl ? undefined : { url: serverUrl, onChange: () => setServer('') }}
    />
  );
}
