import { surveyLimits } from '@contract/modules/surveys/limits';
import { surveyAdminRoutes, surveyRoutes, type Tally } from '@contract/modules/surveys/routes';
import { choicesOf, type Question, type Survey } from '@contract/modules/surveys/schemas';
import { FieldGroup } from '@/components/forms';
import { DataList, Loaded } from '@/components/layout';
import { Button, Card, Column, EmptyState, ProgressBar, Row, Sheet, Text } from '@/components/ui';
import { useRouteList, useRouteQuery } from '@/lib/hooks/use-route';
import { formatNumber } from '@/lib/i18n/format';
import { present } from '@/lib/overlays';
import { useMe, usePerson } from '@/lib/session/use-workspace';
import { useT } from '../locales';

function TextAnswerCard({ text, userId }: { text: string; userId: string | null }) {
  const author = usePerson(userId);
  return (
    <Card>
      {author && <Text bold>{author.displayName}</Text>}
      <Text variant="message" selectable>
        {text}
      </Text>
    </Card>
  );
}

function TextsSheet({ id, question, onClose }: { id: string; question: Question; onClose(): void }) {
  const t = useT();
  return (
    <Sheet tall title={question.label} onClose={onClose}>
      <DataList
        list={useRouteList(surveyAdminRoutes.texts, { params: { id, questionId: question.id } })}
        keyOf={({ position }) => String(position)}
        gap="sm"
        empty={{ icon: 'chatbox-outline', title: t('responses', { count: 0 }) }}
        renderItem={(answer) => <TextAnswerCard {...answer} />}
      />
    </Sheet>
  );
}

function QuestionResult({ surveyId, question, tally }: { surveyId: string; question: Question; tally: Tally }) {
  const t = useT();
  const { isAdmin } = useMe().user;
  const showTexts = () => present((close) => <TextsSheet id={surveyId} question={question} onClose={() => close()} />);
  return (
    <Card>
      <FieldGroup label={question.label} hint={t('responses', { count: tally.answered })}>
        {choicesOf(question).map((choice, index) => {
          const count = tally.counts[index]!;
          const fraction = count / Math.max(1, tally.answered);
          return (
            <Column key={choice} gap="xs">
              <Row>
                <Text grow>{choice}</Text>
                <Text ink="secondary">{`${formatNumber(count)} · ${formatNumber(fraction, { style: 'percent' })}`}</Text>
              </Row>
              <ProgressBar fraction={fraction} label={String(choice)} />
            </Column>
          );
        })}
        {question.type === 'text' &&
          (isAdmin ? (
            <Button kind="tinted" label={t('readAnswers')} disabled={tally.answered === 0} onPress={showTexts} />
          ) : (
            <Text ink="secondary">{t('textsForAdmins')}</Text>
          ))}
      </FieldGroup>
    </Card>
  );
}

export function Results({ survey: { id, questions, hasResults } }: { survey: Survey }) {
  const t = useT();
  const results = useRouteQuery(surveyRoutes.results, { params: { id } }, { enabled: hasResults });
  if (!hasResults) {
    const caption = t('refusal.no-results-yet', { min: surveyLimits.responsesForResults });
    return <EmptyState icon="stats-chart-outline" tone="purple" title={t('tooFewResponses')} caption={caption} />;
  }
  return (
    <Loaded query={results}>
      {({ tallies }) =>
        questions.map((question, index) => (
          <QuestionResult key={question.id} surveyId={id} question={question} tally={tallies[index]!} />
        ))
      }
    </Loaded>
  );
}
