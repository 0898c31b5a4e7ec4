import type { Generated } from 'kysely';
import type { Tally, TextAnswer } from '@contract/modules/surveys/routes';
import type { Answer, Question } from '@contract/modules/surveys/schemas';
import type { Json, JsonWithDefault } from '@server/platform/database/tables';

export type StoredResponse = { answers: Answer[] } & ({ userId: null } | { userId: string; submittedAt: string });

declare module '@server/platform/database/tables' {
  interface Tables {
    surveys: {
      id: Generated<string>;
      companyId: string;
      clientId: string | null;
      title: string;
      anonymous: boolean;
      questions: Json<Question[]>;
      targetGroupIds: string[];
      closesAt: string;
      searchText: string;
      responseCount: Generated<number>;
      tallies: JsonWithDefault<Tally[]>;
    };
    surveyParticipations: { companyId: string; surveyId: string; userId: string };
    surveyTexts: TextAnswer & { companyId: string; surveyId: string; questionId: string };
    surveyBoxes: {
      id: Generated<string>;
      companyId: string;
      surveyId: string;
      isSealed: boolean;
      responses: Json<StoredResponse[]>;
    };
  }
}
