import { moduleRoutes, type ListedModule } from '@contract/core/modules';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { i18n } from '@/lib/i18n/define-texts';
import type { AppModule } from '@/lib/parts/app-part';
import { moduleById, moduleTitle } from '@/lib/parts/registry';

export interface ShownModule extends ListedModule {
  declaration: AppModule;
  /** As the company has named it. */
  title: string;
}

/** The company's modules in its order. An older app leaves out those that it does not have. */
export function useModules() {
  const { data, error, refetch } = useRouteQuery(moduleRoutes.list, {});
  const modules = data?.items.flatMap((settings): ShownModule[] => {
    const declaration = moduleById(settings.id);
    if (!declaration) return [];
    return [{ ...settings, declaration, title: moduleTitle(declaration, { [settings.id]: settings }, i18n.language) }];
  });
  return { data: modules, error, refetch };
}
