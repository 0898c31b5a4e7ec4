import { cardOptionsSchema, type CardOptions } from '@contract/modules/cards/options';
import { useModuleOptions } from '@/lib/session/use-workspace';

export const useCardOptions = (): CardOptions => useModuleOptions('cards', cardOptionsSchema);
