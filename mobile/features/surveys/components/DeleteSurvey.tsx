import { surveyAdminRoutes } from '@contract/modules/surveys/routes';
import { DangerButton } from '@/components/forms';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';

export function DeleteSurvey({ id, onDeleted }: { id: string; onDeleted(message: string): void }) {
  const t = useT();
  const remove = useRouteAction(surveyAdminRoutes.remove);
  return (
    <DangerButton
      label={useCommonT()('delete')}
      warning={t('deleteWarning')}
      busy={remove.isPending}
      onConfirm={() => remove.run({ params: { id } }, () => onDeleted(t('deleted')))}
    />
  );
}
