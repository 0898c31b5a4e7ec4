import type { Survey } from '@contract/modules/surveys/schemas';
import { Column, Row, StatusChip, Text } from '@/components/ui';
import { useCompanyClock } from '@/lib/session/use-company-clock';
import { useT } from '../locales';

export function useClosingText({ isClosed, closesAt }: Survey): string {
  return useT()(isClosed ? 'closedAt' : 'closesAt', { time: useCompanyClock().format(closesAt) });
}

export function AnonymousBadge() {
  return <StatusChip tone="purple" icon="eye-off-outline" label={useT()('anonymous')} />;
}

export function SurveyHeading({ survey }: { survey: Survey }) {
  return (
    <Column gap="sm">
      <Text variant="heading" role="heading" aria-level={2}>
        {survey.title}
      </Text>
      <Row gap="sm" wrap>
        {survey.anonymous && <AnonymousBadge />}
        <Text ink="secondary">{useClosingText(survey)}</Text>
      </Row>
    </Column>
  );
}
