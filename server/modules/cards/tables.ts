import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Artwork, Occasion } from '@contract/modules/cards/designs';
import type { CardTotal } from '@contract/modules/cards/routes';
import type { GroupName, Letter, WallState } from '@contract/modules/cards/schemas';
import type { Json, JsonWithDefault } from '@server/platform/database/tables';

interface LettersTable {
  id: Generated<string>;
  companyId: string;
  fromId: string;
  clientId: string;
  status: Letter['status'] | 'cancelled';
  design: string;
  occasion: Occasion;
  artwork: ColumnType<Artwork | null, string | null, string | null>;
  message: string;
  searchText: string;
  value: string | null;
  chosen: JsonWithDefault<{ toIds: string[]; signerIds: string[]; signerGroups: GroupName[] }>;
  toGroups: JsonWithDefault<GroupName[]>;
  recipientIds: string[];
  missedIds: Generated<string[]>;
  handedOut: Generated<number>;
  openedCount: Generated<number>;
  wall: Exclude<WallState, 'shown'>;
  shownAt: string | null;
  deliverAt: string;
}
export type LetterRow = Selectable<LettersTable>;

declare module '@server/platform/database/tables' {
  interface Tables {
    cardSettings: { companyId: string; designsOff: Generated<string[]>; valueNames: Generated<string[]> };
    cardDesigns: {
      id: Generated<string>;
      companyId: string;
      name: string;
      occasion: Occasion;
      artwork: Json<Artwork>;
      createdAt: string;
    };
    cardLetters: LettersTable;
    cardSigners: {
      companyId: string;
      letterId: string;
      userId: string;
      note: Generated<string>;
      signedAt: string | null;
    };
    cards: {
      id: Generated<string>;
      companyId: string;
      letterId: string;
      fromId: string;
      toId: string;
      sentAt: string;
      readAt: string | null;
      thanks: string | null;
      agreedAt: string | null;
      isRemoved: Generated<boolean>;
      reportedAt: string | null;
      reportReason: string | null;
    };
    cardTotals: CardTotal & { companyId: string };
    cardApplause: { companyId: string; letterId: string; userId: string };
  }
}
