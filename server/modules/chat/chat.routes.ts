import { chatRoutes, messageRoutes, teamChatRoutes } from '@contract/modules/chat/routes';
import { handle } from '@server/core/route-handler';
import { getChat, listChats } from './chats.queries';
import { createChat, deleteChatForCaller, setPreferences } from './chats.service';
import { addMembers, leaveGroupChat, removeMember, setMemberIsAdmin, updateGroupChat } from './group-chats.service';
import { getMessageInfo, listChanges, listMessages } from './messages.queries';
import { deleteMessage, editMessage, reactToMessage } from './messages.service';
import { searchChat } from './search.queries';
import { createTeamChat, listTeamChats, releaseTeamChat, updateTeamChat } from './team-chats.service';

export const routes = [
  handle(chatRoutes.list, ({ ctx, caller, query }) => listChats(ctx, caller, query)),
  handle(chatRoutes.get, ({ ctx, caller, params }) => getChat(ctx, caller, params.id)),
  handle(chatRoutes.create, ({ ctx, caller, body }) => createChat(ctx, caller, body)),
  handle(chatRoutes.remove, ({ ctx, caller, params }) => deleteChatForCaller(ctx, caller, params.id)),
  handle(chatRoutes.setPreferences, ({ ctx, caller, params, body }) => setPreferences(ctx, caller, params.id, body)),
  handle(chatRoutes.update, ({ ctx, caller, params, body }) => updateGroupChat(ctx, caller, params.id, body)),
  handle(chatRoutes.addMembers, ({ ctx, caller, params, body }) => addMembers(ctx, caller, params.id, body.memberIds)),
  handle(chatRoutes.updateMember, ({ ctx, caller, params, body }) =>
    setMemberIsAdmin(ctx, caller, params, body.isAdmin),
  ),
  handle(chatRoutes.removeMember, ({ ctx, caller, params }) => removeMember(ctx, caller, params)),
  handle(chatRoutes.leave, ({ ctx, caller, params }) => leaveGroupChat(ctx, caller, params.id)),

  handle(messageRoutes.list, ({ ctx, caller, params, query }) => listMessages(ctx, caller, params.id, query)),
  handle(messageRoutes.changes, ({ ctx, caller, params, query }) => listChanges(ctx, caller, params.id, query)),
  handle(messageRoutes.search, ({ ctx, caller, params, query }) => searchChat(ctx, caller, params.id, query)),
  handle(messageRoutes.info, ({ ctx, caller, params }) => getMessageInfo(ctx, caller, params.id, params.seq)),
  handle(messageRoutes.edit, ({ ctx, caller, params, body }) => editMessage(ctx, caller, params, body)),
  handle(messageRoutes.remove, ({ ctx, caller, params }) => deleteMessage(ctx, caller, params)),
  handle(messageRoutes.react, ({ ctx, caller, params, body }) => reactToMessage(ctx, caller, params, body.emoji)),

  handle(teamChatRoutes.list, ({ ctx, caller, query }) => listTeamChats(ctx, caller.companyId, query)),
  handle(teamChatRoutes.create, ({ ctx, caller, body }) => createTeamChat(ctx, caller, body)),
  handle(teamChatRoutes.update, ({ ctx, caller, params, body }) => updateTeamChat(ctx, caller, params.id, body)),
  handle(teamChatRoutes.release, ({ ctx, caller, params }) => releaseTeamChat(ctx, caller, params.id)),
];
