import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Person } from '@contract/core/people';
import type { ModuleId } from '@contract/module-ids';
import type { Workspace } from '@/services/workspace/workspace';
import { i18n } from '../i18n/define-texts';
import type { IconName } from '../icon-name';
import { useMe, useWorkspace } from '../session/use-workspace';
import { showError } from '../toast';
import type { Action, AppPart } from './app-part';
import { moduleById, moduleTitle, partsFor } from './registry';

/** The core, and the modules that are on for this person. */
export const useParts = (): AppPart[] =>
  useStore(
    useWorkspace().me,
    useShallow((me) => partsFor(me.modules)),
  );

/** For the title of a module's main screen, which the company may have renamed. */
export function useModuleTitle(id: ModuleId): string {
  useTranslation(undefined, { i18n, useSuspense: false });
  return moduleTitle(moduleById(id)!, useMe().moduleViews, i18n.language);
}

/** An action with its subject filled in, ready for a button or a menu. */
export interface ReadyAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

function ready<Subject>(
  workspace: Workspace,
  pick: (part: AppPart) => Action<Subject>[] | undefined,
  subject: Subject,
): ReadyAction[] {
  return partsFor(workspace.me.getState().modules)
    .flatMap((part) => pick(part) ?? [])
    .map(({ icon, title, run }) => ({
      icon,
      label: title(),
      onPress: () => void Promise.resolve(run(workspace, subject)).catch(showError),
    }));
}

export const personActionsFor = (workspace: Workspace, person: Person): ReadyAction[] =>
  person.status === 'active' && person.id !== workspace.userId
    ? ready(workspace, (part) => part.personActions, person)
    : [];

export const textActionsFor = (workspace: Workspace, text: string, authorId?: string): ReadyAction[] =>
  text.trim() ? ready(workspace, (part) => part.textActions, { text, authorId }) : [];

/** `path` is a screen of the app, such as `/documents/…`. */
export const shareTargetsFor = (workspace: Workspace, path: string): ReadyAction[] =>
  ready(workspace, (part) => part.shareTargets, { link: workspace.api.serverUrl + path });
