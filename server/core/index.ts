import { accounts } from './accounts';
import { audit } from './audit';
import { companies } from './companies';
import { groups } from './groups';
import { health } from './health';
import { media } from './media';
import { moduleSwitches } from './modules';
import { notifications } from './notifications';
import type { Part } from './part';
import { people } from './people';
import { profile } from './profile';
import { search } from './search';
import { staffImport } from './staff-import';

export const coreParts: Part[] = [
  health,
  accounts,
  companies,
  people,
  staffImport,
  profile,
  groups,
  moduleSwitches,
  media,
  notifications,
  search,
  audit,
];
