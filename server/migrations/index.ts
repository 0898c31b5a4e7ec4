import type { Migrations } from '@server/platform/database/migrate';
import { core } from './001-core';
import { chat } from './002-chat';
import { news } from './003-news';
import { documents } from './004-documents';
import { cards } from './005-cards';
import { surveys } from './006-surveys';
import { forms } from './007-forms';
import { planner } from './008-planner';
import { translation } from './009-translation';
import { preferences } from './010-preferences';
import { backup } from './011-backup';
import { allowance } from './012-allowance';

/** A released migration is never edited: add the next number. */
export const migrations: Migrations = {
  '001-core': core,
  '002-chat': chat,
  '003-news': news,
  '004-documents': documents,
  '005-cards': cards,
  '006-surveys': surveys,
  '007-forms': forms,
  '008-planner': planner,
  '009-translation': translation,
  '010-preferences': preferences,
  '011-backup': backup,
  '012-allowance': allowance,
};
