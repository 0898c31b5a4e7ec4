import { Controller } from 'react-hook-form';
import { surveyAdminRoutes } from '@contract/modules/surveys/routes';
import { choiceQuestionTypes, questionTypes, surveyDraftSchema, type Survey } from '@contract/modules/surveys/schemas';
import { addDays } from '@contract/rules/wall-clock';
import { DangerButton, Form, FormDateTime, PromptsEditor, useOnlineForm, useSaveRecord } from '@/components/forms';
import { AudienceField } from '@/components/people/AudienceField';
import { FormSwitch, FormText, ListRow, Notice, RowGroup } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useCompanyClock } from '@/lib/session/use-company-clock';
import { useT } from '../locales';
import { DeleteSurvey } from './DeleteSurvey';

const blankQuestion = { type: 'single' as const, label: '', options: [] };
const usualDaysOpen = 14;

export function SurveyBuilder({ survey }: { survey?: Survey }) {
  const t = useT();
  const common = useCommonT();
  const clock = useCompanyClock();
  const save = useSaveRecord(surveyAdminRoutes, survey?.id);
  const close = useRouteAction(surveyAdminRoutes.close);
  const isFixed = survey !== undefined && survey.responseCount > 0;

  const closesAt = clock.at(addDays(clock.today(), usualDaysOpen), '18:00');
  const blank = { title: '', anonymous: true, targetGroupIds: [], closesAt, questions: [blankQuestion] };
  const form = useOnlineForm(surveyDraftSchema, survey ?? blank, async (body, attempt) => {
    await save(body, attempt);
    return { message: survey ? common('saved') : t('published') };
  });

  return (
    <>
      <Form form={form} submitLabel={survey ? common('save') : t('publish')}>
        <FormText control={form.control} name="title" label={common('title')} />
        <Controller
          name="targetGroupIds"
          render={({ field }) => (
            <AudienceField label={t('whoIsAsked')} value={field.value} onChange={field.onChange} />
          )}
        />
        <FormDateTime name="closesAt" dateLabel={t('closingDate')} timeLabel={t('closingTime')} />
        <RowGroup>
          <FormSwitch name="anonymous" title={t('anonymous')} subtitle={t('anonymousHint')} disabled={isFixed} />
        </RowGroup>
        {isFixed ? (
          <>
            <Notice icon="lock-closed-outline" text={t('refusal.survey-fixed')} />
            <RowGroup>
              {survey.questions.map(({ id, label, type, options }) => (
                <ListRow key={id} title={label} subtitle={[t(`type.${type}`), ...options].join(' · ')} />
              ))}
            </RowGroup>
          </>
        ) : (
          <PromptsEditor
            name="questions"
            blank={blankQuestion}
            types={questionTypes.map((value) => ({ value, label: t(`type.${value}`) }))}
            choiceTypes={choiceQuestionTypes}
            addLabel={t('addQuestion')}
            labelOf={(number) => t('question', { number })}
          />
        )}
      </Form>
      {survey && (
        <>
          <DangerButton
            icon="lock-closed-outline"
            label={t('closeNow')}
            warning={t('closeWarning')}
            busy={close.isPending}
            onConfirm={() => close.run({ params: { id: survey.id } })}
          />
          <DeleteSurvey id={survey.id} onDeleted={(message) => form.finish({ message })} />
        </>
      )}
    </>
  );
}
