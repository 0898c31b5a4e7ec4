import { chatOptionsSchema, type ChatOptions } from '@contract/modules/chat/options';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { readOptions } from '@server/core/modules/modules.queries';

export const readChatOptions = (ctx: Context, caller: Caller): Promise<ChatOptions> =>
  readOptions(ctx, caller.companyId, 'chat', chatOptionsSchema);
