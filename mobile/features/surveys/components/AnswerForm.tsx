import { surveyRoutes } from '@contract/modules/surveys/routes';
import { answersSchemaOf, scaleSteps, type Question, type Survey } from '@contract/modules/surveys/schemas';
import { FieldGroup, Form, useField, useOnlineForm } from '@/components/forms';
import { Card, ChoiceRow, Column, FormText, Notice, Segments, Text } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useT } from '../locales';

function ChoiceQuestion({ question: { id, type, label, options } }: { question: Question }) {
  const t = useT();
  const { value, onChange, error } = useField<string | string[]>(id, []);
  const picked = [value].flat();
  const toggled = (option: string) =>
    picked.includes(option) ? picked.filter((other) => other !== option) : [...picked, option];
  return (
    <FieldGroup label={label} hint={type === 'multi' ? t('multiHint') : undefined} error={error}>
      <Column gap="none">
        {options.map((option) => (
          <ChoiceRow
            key={option}
            single={type === 'single'}
            title={
              <Text variant="message" style={{ fontWeight: '400' }}>
                {option}
              </Text>
            }
            checked={picked.includes(option)}
            onPress={() => onChange(type === 'single' ? option : toggled(option))}
          />
        ))}
      </Column>
    </FieldGroup>
  );
}

function ScaleQuestion({ question: { id, label } }: { question: Question }) {
  const t = useT();
  const { value, onChange, error } = useField(id, 0);
  const choices = scaleSteps.map(String).map((step) => ({ value: step, label: step }));
  return (
    <FieldGroup label={label} hint={t('scaleHint')} error={error}>
      <Segments
        fieldLabel={label}
        choices={choices}
        value={String(value)}
        onChange={(step) => onChange(Number(step))}
      />
    </FieldGroup>
  );
}

export function AnswerForm({ survey }: { survey: Survey }) {
  const t = useT();
  const respond = useRouteAction(surveyRoutes.respond);
  const form = useOnlineForm(answersSchemaOf(survey.questions), {}, async (body) => {
    await respond.mutateAsync({ params: { id: survey.id }, body });
    return { message: t('thanks') };
  });
  return (
    <Form form={form} submitLabel={t('submit')}>
      <Notice
        icon={survey.anonymous ? 'eye-off-outline' : 'person-outline'}
        text={t(survey.anonymous ? 'anonymousPromise' : 'namedWarning')}
      />
      {survey.questions.map((question) => (
        <Card key={question.id}>
          {question.type === 'text' ? (
            <FieldGroup label={question.label}>
              <FormText
                control={form.control}
                name={question.id}
                label={t('yourAnswer')}
                aria-label={question.label}
                multiline
              />
            </FieldGroup>
          ) : question.type === 'scale' ? (
            <ScaleQuestion question={question} />
          ) : (
            <ChoiceQuestion question={question} />
          )}
        </Card>
      ))}
    </Form>
  );
}
