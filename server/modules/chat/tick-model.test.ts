import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { teamChatRoutes } from '@contract/modules/chat/routes';
import { connectDevices, fetchChat, switchChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';

const server = useServer();

const everyone = [0, 1, 2, 3];
const marks = ['delivered', 'read'];

/** The rule, message by message and with sets, where the server keeps only marks. */
class TickModel {
  members = everyone.map(() => ({ state: 'active', startSeq: 0 }));
  ticks = everyone.map(() => ({ delivered: 0, read: 0 }));
  messages = [];

  isActive = (person) => this.members[person].state === 'active';

  send(sender, seq) {
    const counted = new Set(everyone.filter((person) => person !== sender && this.isActive(person)));
    this.messages.push({ sender, seq, counted, delivered: new Set(), read: new Set() });
  }

  acknowledge(person, seq, isRead) {
    for (const message of this.messages) {
      if (message.seq > seq || message.seq <= this.members[person].startSeq || message.sender === person) continue;
      message.delivered.add(person);
      if (isRead) message.read.add(person);
    }
  }

  /** Whoever comes back to a chat that has moved on starts afresh. */
  comeBack(person, lastSeq) {
    const member = this.members[person];
    const isRejoining = member.state === 'left';
    for (const message of this.messages) {
      if (isRejoining || member.awaySeq !== lastSeq) message.counted.delete(person);
      if (isRejoining) for (const mark of marks) message[mark].delete(person);
    }
    this.members[person] = { state: 'active', startSeq: isRejoining ? lastSeq : member.startSeq };
  }

  raiseTicks() {
    for (const mark of marks) {
      for (const { sender, seq, counted, [mark]: have } of this.messages) {
        const isComplete = have.size > 0 && [...counted].every((person) => have.has(person) || !this.isActive(person));
        if (isComplete && this.isActive(sender)) this.ticks[sender][mark] = Math.max(this.ticks[sender][mark], seq);
      }
    }
  }
}

const step = (kind, weight) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    person: fc.constantFrom(...everyone),
    back: fc.integer({ min: -1, max: 3 }),
  }),
});
const steps = fc.array(
  fc.oneof(step('send', 4), step('delivered', 6), step('read', 6), step('team', 1), step('module', 1)),
  {
    minLength: 30,
    maxLength: 60,
  },
);

test('stored ticks and tick events follow the every-member rule', async () => {
  const { admin, ...staff } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const people = Object.values(staff);
  const devices = await connectDevices(...people);
  const allIds = people.map(({ id }) => id);
  const createGroup = (name) => admin.call(groupRoutes.create, { body: { name, memberIds: allIds } });
  const pilot = await createGroup('Pilot');
  await switchChat(admin, { targetGroupIds: [pilot.id] });
  let round = 0;

  async function play(script) {
    await admin.call(groupRoutes.update, { params: pilot, body: { memberIds: allIds } });
    const team = await createGroup(`Team ${round++}`);
    const chat = await admin.call(teamChatRoutes.create, { body: { groupId: team.id } });
    const model = new TickModel();
    const setMembers = (group, isIn) =>
      admin.call(groupRoutes.update, {
        params: group,
        body: { memberIds: allIds.filter((_, person) => isIn(person)) },
      });
    const readRows = () => server.ctx.db.selectFrom('chatMembers').selectAll().where('chatId', '=', chat.id).execute();
    let lastSeq = 1;

    for (const { kind, person, back } of script) {
      const member = model.members[person];
      if (kind === 'send' && model.isActive(person)) {
        lastSeq = (await devices[person].send(chat, 'x')).seq;
        model.send(person, lastSeq);
      } else if (marks.includes(kind)) {
        const seq = Math.max(0, lastSeq - back);
        await devices[person].emit(`message:${kind}`, { chatId: chat.id, seq });
        if (model.isActive(person) && seq <= lastSeq) model.acknowledge(person, seq, kind === 'read');
      } else if (kind === 'team' && member.state !== 'away') {
        if (member.state === 'left') model.comeBack(person, lastSeq);
        else member.state = 'left';
        await setMembers(team, (other) => model.members[other].state !== 'left');
        lastSeq++;
      } else if (kind === 'module' && member.state !== 'left') {
        if (member.state === 'away') model.comeBack(person, lastSeq);
        else Object.assign(member, { state: 'away', awaySeq: lastSeq });
        await setMembers(pilot, (other) => model.members[other].state !== 'away');
      }

      model.raiseTicks();
      const rows = await readRows();
      const stored = allIds.map((id) => rows.find(({ userId }) => userId === id));
      expect(stored.map((row) => ({ delivered: row.deliveredTickSeq, read: row.readTickSeq }))).toEqual(model.ticks);
    }

    for (const person of everyone) {
      const { delivered, read } = model.ticks[person];
      if (model.isActive(person))
        expect(await fetchChat(people[person], chat)).toMatchObject({
          deliveredSeq: delivered,
          readSeq: read,
          lastSeq,
        });
      for (const mark of marks) {
        const heard = (await devices[person].got(`message:${mark}`))
          .filter(({ chatId }) => chatId === chat.id)
          .map(({ seq }) => seq);
        expect(heard).toEqual([...new Set(heard)].sort((a, b) => a - b));
        expect(heard.at(-1) ?? 0).toBe(model.ticks[person][mark]);
      }
    }
  }

  await fc.assert(fc.asyncProperty(steps, play), { seed: 2027, numRuns: 15, endOnFailure: true });
});
