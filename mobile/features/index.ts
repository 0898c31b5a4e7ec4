import { registerParts } from '@/lib/parts/registry';
import { adminModules } from './admin-modules';
import { adminPeople } from './admin-people';
import { auth } from './auth';
import { cards } from './cards';
import { chat } from './chat';
import { directory } from './directory';
import { documents } from './documents';
import { forms } from './forms';
import { news } from './news';
import { notifications } from './notifications';
import { planner } from './planner';
import { surveys } from './surveys';
import { translation } from './translation';

registerParts({
  coreParts: [auth, notifications, adminPeople, adminModules],
  modules: [news, chat, directory, documents, cards, surveys, forms, planner, translation],
});
