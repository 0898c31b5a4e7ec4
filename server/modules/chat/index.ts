import { chatOptionsSchema } from '@contract/modules/chat/options';
import type { ServerModule } from '@server/core/part';
import { maySeeAnyChat, maySeeAnyMessageFile, mediaKinds } from './access';
import { events } from './chat.events';
import { routes } from './chat.routes';
import { followPeople, impactOfLosingChat } from './follow-people';
import { addSampleChats } from './sample';
import { indexEveryMs, indexFullBlocks } from './search-index';
import { searchAllChats } from './search.queries';
import { finishSending } from './send.service';
import { selectTeamChats } from './team-chats.service';

export const chat: ServerModule = {
  id: 'chat',
  options: chatOptionsSchema,
  routes,
  events,
  chores: [{ name: 'index-chat-messages', everyMs: indexEveryMs, run: indexFullBlocks }],
  mediaRules: { [mediaKinds.message]: maySeeAnyMessageFile, [mediaKinds.photo]: maySeeAnyChat },
  search: searchAllChats,
  onPeopleChanged: followPeople,
  impactOfLosing: impactOfLosingChat,
  async groupUses(ctx, companyId, groupId) {
    return (await selectTeamChats(ctx, companyId).where('groups.id', '=', groupId).execute()).map(({ name }) => name);
  },
  addSample: addSampleChats,
  stop: finishSending,
};
