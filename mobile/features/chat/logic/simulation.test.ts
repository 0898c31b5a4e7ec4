/**
 * Five people on eight devices write through the app's real outbox and sync while networks, apps and the server
 * fail. `SIMULATION_SEED` and `SIMULATION_MESSAGES` choose the run.
 */
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { messageRights } from '@contract/modules/chat/rules';
import { fetchEverything, openChatApp } from '@test/chat-app';
import { placeOf, startChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';

const server = useServer();
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const messageCount = Number(process.env.SIMULATION_MESSAGES ?? 300);
const serverRestarts = Math.ceil(messageCount / 1_000);
const patienceMs = 60_000 + 60 * messageCount;

const weights = {
  send: 60,
  open: 8,
  toggleFront: 3,
  react: 3,
  edit: 2,
  pin: 1,
  heal: 12,
  cut: 3,
  deaf: 3,
  swallow: 1,
  kill: 3,
};
const stepArbitrary = fc.record({
  action: fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  device: fc.nat(),
  choice: fc.nat(),
});

const pick = (list, number) => list[number % list.length];

test(
  `nothing is lost, doubled or reordered in ${messageCount} messages with seed ${seed}`,
  { timeout: 2 * patienceMs },
  async () => {
    const { anna, luca, marc, reto, priya } = await server.company('Anna', 'Luca', 'Marc', 'Reto', 'Priya');
    const people = [anna, luca, marc, reto, priya];
    const chats = [
      await startChat(anna, people.slice(1)),
      await startChat(luca, [marc, reto]),
      await startChat(anna, [luca]),
      await startChat(priya, [marc]),
    ];
    const apps = await Promise.all(
      [...people, anna, anna, luca].map((person) => openChatApp(person, { timeoutMs: 2_000 })),
    );

    const fallenTicks = [];
    function watchTicks(app) {
      app.store().state.subscribe((now, before) => {
        for (const [id, { chat }] of Object.entries(now.threads))
          for (const mark of ['deliveredSeq', 'readSeq', 'seenSeq'])
            if (chat[mark] < before.threads[id]?.chat[mark]) fallenTicks.push({ id, mark });
      });
    }
    apps.forEach(watchTicks);

    /** By device and chat, the client ids in the order in which they were queued. */
    const lanes = new Map();
    let sentCount = 0;

    const actions = {
      async send(app, chat) {
        const lane = `${apps.indexOf(app)} ${chat.id}`;
        if (!lanes.has(lane)) lanes.set(lane, { chat, clientIds: [] });
        lanes.get(lane).clientIds.push(await app.send(chat, `No. ${++sentCount}`));
      },
      open: (app, chat, choice) => app.open(choice % 3 === 0 ? undefined : chat),
      toggleFront: (app) => app.workspace.inFront.setState((inFront) => !inFront),
      async react(app, chat, choice) {
        const message = pick(
          app.messages(chat).filter(({ senderId }) => senderId),
          choice,
        );
        const body = { emoji: pick(['👍', '🙏', null], choice) };
        if (message) await app.person.call(messageRoutes.react, { params: placeOf(message), body });
      },
      async edit(app, chat) {
        const inAMinute = new Date(Date.now() + 60_000);
        const message = app
          .messages(chat)
          .findLast((each) => messageRights(each, chat, app.person.id, inAMinute).canEdit);
        if (message)
          await app.person.call(messageRoutes.edit, { params: placeOf(message), body: { text: `Edit ${sentCount}` } });
      },
      pin: (app, { id }, choice) =>
        app.person.call(chatRoutes.setPreferences, { params: { id }, body: { pinned: choice % 2 === 0 } }),
      heal(app) {
        // A stream that has lost bytes is reset, as a real network would after a while.
        if (app.hasLostBytes) app.network.dropAll();
        app.hasLostBytes = false;
        app.network.set('open');
      },
      cut: (app) => app.network.set('cut'),
      deaf: (app) => Object.assign(app, { hasLostBytes: true }).network.set('deaf'),
      swallow: (app) => Object.assign(app, { hasLostBytes: true }).network.set('swallow'),
      async kill(app) {
        app.kill();
        await app.start();
        watchTicks(app);
      },
    };

    /** A stopping server would give each stream that has lost bytes ten seconds to say goodbye. */
    async function restartServer() {
      const resetting = setInterval(() => apps.forEach((app) => app.hasLostBytes && app.network.dropAll()), 100);
      await server.restart().finally(() => clearInterval(resetting));
    }

    let restarts = 0;
    for (const { action, device, choice } of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: 3 * messageCount })) {
      const app = pick(apps, device);
      const chat = pick(
        chats.filter(({ memberIds }) => memberIds.includes(app.person.id)),
        choice >> 4,
      );
      await actions[action](app, chat, choice);
      // Lets the network work between steps.
      await pause(4);
      if (sentCount === messageCount) break;
      if (sentCount >= ((restarts + 1) * messageCount) / (serverRestarts + 1)) {
        restarts++;
        await restartServer();
      }
    }

    apps.forEach(actions.heal);
    await expect.poll(() => apps.flatMap((app) => app.queued()).length, { timeout: patienceMs }).toBe(0);
    for (const app of apps) await app.expectInStep(patienceMs);

    const stored = Object.assign({}, ...(await Promise.all(people.map(fetchEverything))));
    const written = (chat) =>
      stored[chat.id].messages.filter(({ senderId }) => senderId).map(({ clientId }) => clientId);
    expect(chats.flatMap(written)).toHaveLength(messageCount);
    for (const { chat, clientIds } of lanes.values()) {
      const ofLane = new Set(clientIds);
      expect(written(chat).filter((id) => ofLane.has(id))).toEqual(clientIds);
    }
    expect(fallenTicks).toEqual([]);
    for (const app of apps)
      for (const chat of chats) await expect.poll(() => app.ticks(chat).includes('sent')).toBe(false);

    // The disk alone gives the same.
    for (const app of apps) {
      await app.expectInStep(patienceMs);
      await Promise.all(chats.map(({ id }) => app.store().flush(id)));
      app.network.set('cut');
      app.kill();
      await app.start();
      await app.expectInStep(patienceMs);
    }
  },
);
