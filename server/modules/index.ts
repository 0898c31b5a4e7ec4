import type { ServerModule } from '@server/core/part';
import { cards } from './cards';
import { chat } from './chat';
import { directory } from './directory';
import { documents } from './documents';
import { forms } from './forms';
import { news } from './news';
import { planner } from './planner';
import { surveys } from './surveys';
import { translation } from './translation';

export const modules: ServerModule[] = [news, chat, directory, documents, cards, surveys, forms, planner, translation];
