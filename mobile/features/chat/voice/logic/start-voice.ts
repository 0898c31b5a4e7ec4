import { accountEvents } from '@contract/core/accounts';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf, type ChatState } from '../../logic/chat-store';
import { playedMarksOf } from './played-marks';
import { playerOf } from './player';

export function startVoice(workspace: Workspace): () => void {
  const player = playerOf(workspace);
  const report = () => void playedMarksOf(workspace).report();

  function stopIfGone({ threads }: ChatState): void {
    const origin = player.state.getState().track?.origin;
    if (origin?.seq === undefined) return;
    const thread = threads[origin.chatId];
    if (!thread || thread.messages.get(origin.seq)?.deleted) player.stop();
  }

  report();
  const stoppers = [
    workspace.connection.on(accountEvents.ready, report),
    chatStoreOf(workspace).state.subscribe(stopIfGone),
    player.stop,
  ];
  return () => stoppers.forEach((stop) => stop());
}
