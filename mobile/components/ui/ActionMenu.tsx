import type { ReactNode } from 'react';
import { present } from '@/lib/overlays';
import type { ReadyAction } from '@/lib/parts/use-parts';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends ReadyAction {
  danger?: boolean;
}

/** A sheet of actions. `false` entries are left out, so conditions can stand in the list. */
export async function showActions(
  title: string,
  actions: (MenuAction | false | undefined)[],
  header?: (close: () => void) => ReactNode,
): Promise<void> {
  const chosen = await present<MenuAction>((close) => (
    <Sheet title={title} onClose={() => close()}>
      {header?.(() => close())}
      {actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              tone={action.danger ? 'danger' : 'accent'}
              trailing={null}
              onPress={() => close(action)}
            />
          ),
      )}
    </Sheet>
  ));
  chosen?.onPress();
}
