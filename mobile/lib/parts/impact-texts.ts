import type { ImpactFigure } from '@contract/core/modules';
import type { ModuleId } from '@contract/module-ids';
import { moduleById } from './registry';

/** A module's figures in its own words. */
export const impactTexts = (id: ModuleId, figures: ImpactFigure[]): string[] =>
  figures.flatMap((figure) => moduleById(id)?.describeImpact?.(figure) || []);
