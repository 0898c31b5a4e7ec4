import type { Me } from '@contract/core/accounts';
import type { ModuleId } from '@contract/module-ids';
import type { AppModule, AppPart } from './app-part';

let coreParts: AppPart[] = [];
let modules: AppModule[] = [];

/** Called once by the app's entry, so that nothing below the features has to import them. */
export function registerParts(list: { coreParts: AppPart[]; modules: AppModule[] }): void {
  ({ coreParts, modules } = list);
}

export const allParts = (): AppPart[] => [...coreParts, ...modules];

export const moduleById = (id: string | null | undefined): AppModule | undefined =>
  modules.find((module) => module.id === id);

/** In the company's order. */
export const modulesFor = (ids: readonly ModuleId[]): AppModule[] => ids.flatMap((id) => moduleById(id) ?? []);

export const partsFor = (ids: readonly ModuleId[]): AppPart[] => [...coreParts, ...modulesFor(ids)];

/** The company's own name for a module, where it has one in this language. */
export const moduleTitle = (module: AppModule, views: Me['moduleViews'], language: string): string =>
  views[module.id]?.labels[language] || module.title();
