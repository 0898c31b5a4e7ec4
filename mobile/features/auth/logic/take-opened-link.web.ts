import { parseAccessLink } from '@/lib/access-link';
import { setLetter } from './letter';

function takeOpenedLink(): void {
  const link = parseAccessLink(location.href);
  if (!link) return;
  history.replaceState(history.state, '', link.address);
  setLetter(link.credentials);
}

// This runs before the router starts, so that no redirect drops the fragment and no history entry keeps it.
takeOpenedLink();
addEventListener('popstate', takeOpenedLink);
