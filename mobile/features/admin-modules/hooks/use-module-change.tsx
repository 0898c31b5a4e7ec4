import { moduleRoutes, type ModuleChanges } from '@contract/core/modules';
import { confirm, Notice } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { commonT } from '@/lib/i18n/locales';
import { impactTexts } from '@/lib/parts/impact-texts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import type { Workspace } from '@/services/workspace/workspace';
import { t } from '../locales';
import type { ShownModule } from './use-modules';

/** Asks first when a change takes the module from someone, or leaves its approvers or editors outside. */
export async function confirmImpact(
  { api }: Workspace,
  { id, title, declaration }: ShownModule,
  { enabled, targetGroupIds }: ModuleChanges,
): Promise<boolean> {
  if (enabled === undefined && targetGroupIds === undefined) return true;
  const { people, figures } = await api.call(moduleRoutes.impact, {
    params: { id },
    body: { enabled, targetGroupIds },
  });
  const texts = impactTexts(id, figures);
  const isSwitchOff = enabled === false;
  if (!isSwitchOff && people === 0 && texts.length === 0) return true;

  const touched = [...(people > 0 ? [commonT('people', { count: people })] : []), ...texts].join(', ');
  return confirm({
    icon: declaration.icon,
    title: t(isSwitchOff ? 'switchOffTitle' : 'narrowTitle', { module: title }),
    message: t('dataIsKept'),
    confirmLabel: t(isSwitchOff ? 'switchOff' : 'apply'),
    children: (
      <Notice
        tone="warning"
        icon="warning-outline"
        text={touched && t(isSwitchOff ? 'touches' : 'outsideAudience', { touched })}
      />
    ),
  });
}

export function useModuleChange(): (module: ShownModule, changes: ModuleChanges) => void {
  const workspace = useWorkspace();
  const { mutateAsync } = useRouteAction(moduleRoutes.update);
  return (module, body) =>
    void confirmImpact(workspace, module, body)
      .then((isConfirmed) => (isConfirmed ? mutateAsync({ params: { id: module.id }, body }) : undefined))
      .catch(showError);
}
