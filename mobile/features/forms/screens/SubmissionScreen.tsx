import { useLocalSearchParams } from 'expo-router';
import { submissionRoutes } from '@contract/modules/forms/routes';
import type { Field, FieldValue } from '@contract/modules/forms/schemas';
import { Loaded, ScrollScreen } from '@/components/layout';
import { PersonRow } from '@/components/people/PersonRow';
import { Card, Column, Notice, Section, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { DecisionForm } from '../components/DecisionForm';
import { Photos } from '../components/Photos';
import { SubmissionStatus } from '../components/SubmissionList';
import { useT } from '../locales';
import { formatValue } from '../logic/format-value';

function FilledField({ field, value }: { field: Field; value: FieldValue | undefined }) {
  return (
    <Column gap="xs">
      <Text variant="caption" ink="secondary">
        {field.label}
      </Text>
      {Array.isArray(value) ? (
        <Photos keys={value} />
      ) : (
        <Text variant="message" selectable>
          {formatValue(field, value) || '–'}
        </Text>
      )}
    </Column>
  );
}

export function SubmissionScreen() {
  const t = useT();
  const { id, earlierTry } = useLocalSearchParams<{ id: string; earlierTry?: string }>();
  const query = useRouteQuery(submissionRoutes.get, { params: { id } });
  return (
    <ScrollScreen title={query.data?.title ?? t('form')}>
      <Notice tone="warning" icon="warning-outline" text={earlierTry && t('earlierTryArrived')} />
      <Loaded query={query}>
        {({ userId, createdAt, status, fields, values, canDecide, decidedBy, decidedAt, decisionComment }) => (
          <>
            <Card>
              <PersonRow id={userId} subtitle={formatDateTime(createdAt)}>
                <SubmissionStatus status={status} />
              </PersonRow>
              {fields.map((field) => (
                <FilledField key={field.id} field={field} value={values[field.id]} />
              ))}
            </Card>
            {canDecide && <DecisionForm id={id} />}
            {decidedBy && (
              <Section title={t('decision')}>
                <Card>
                  <PersonRow id={decidedBy} subtitle={formatDateTime(decidedAt)} />
                  {decisionComment && (
                    <Text variant="message" selectable>
                      {decisionComment}
                    </Text>
                  )}
                </Card>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
