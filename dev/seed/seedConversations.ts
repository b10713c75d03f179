import { HOUR_MS, MINUTE_MS } from '@kinroam/domain/time';
import { acceptConversation } from '@kinroam/functions/chat/acceptConversation';
import { createGroupConversation } from '@kinroam/functions/chat/createGroupConversation';
import { openDirectConversation } from '@kinroam/functions/chat/openDirectConversation';
import { sendMessage } from '@kinroam/functions/chat/sendMessage';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { backdateClock } from './backdateClock';
import { MAIN_MEMBER } from './members';

// Invented, model-written conversations.

type SeedMessage = [senderId: string, ageHours: number, text: string];

const PARENT = MAIN_MEMBER.id;
const [TIDE_POOL, SNACKS, WHEELS, QUIET] = ['seed-tidepool', 'seed-snacks', 'seed-wheels', 'seed-quiet'];
const GROUP_ID = '5eed0000-0000-4000-8000-000000000001';
const START_AGE_HOURS = 30;

const DIRECT_MESSAGES: SeedMessage[] = [
  [PARENT, 27, 'Hello! You mentioned rock pools in your post. Would they work with a four-year-old?'],
  [TIDE_POOL, 26.5, 'Yes, at low tide. Bring wellies and a change of everything.'],
  [TIDE_POOL, 26.5, 'Leave the stroller in the car, there are steps.'],
  [PARENT, 26, 'Perfect, thank you'],
  [TIDE_POOL, 0.5, 'How did it go? Any crabs?'],
];

const GROUP_MESSAGES: SeedMessage[] = [
  [SNACKS, 25, 'Picnic on Saturday? The forecast looks kind for once.'],
  [PARENT, 24.5, 'We’re in. Somewhere fenced, please, ours is a runner.'],
  [WHEELS, 3, 'The big playground by the carousel? There’s a flat loop for bikes.'],
  [WHEELS, 3, 'Ten o’clock, before it fills up'],
  [SNACKS, 2, 'Done. I’ll bring nut-free flapjacks.'],
];

const REQUEST_MESSAGES: SeedMessage[] = [
  [QUIET, 1, 'Hi! I saw you went to the aquarium. Was the first hour really calm? We need a quiet start.'],
];

async function sendMessages(
  dependencies: Dependencies,
  conversationId: string,
  messages: SeedMessage[],
): Promise<void> {
  for (const [index, [senderId, ageHours, text]] of messages.entries()) {
    const sender = backdateClock(dependencies, ageHours * HOUR_MS - index * MINUTE_MS);
    await executeAs(sender, senderId, sendMessage, { conversationId, messageId: `seed-${index}`, text });
  }
}

async function seedDirectConversation(dependencies: Dependencies): Promise<void> {
  const start = backdateClock(dependencies, START_AGE_HOURS * HOUR_MS);
  const { conversationId } = await executeAs(start, PARENT, openDirectConversation, { peerId: TIDE_POOL });
  await executeAs(start, TIDE_POOL, acceptConversation, { conversationId });
  await sendMessages(dependencies, conversationId, DIRECT_MESSAGES);
}

async function seedGroup(dependencies: Dependencies): Promise<void> {
  const start = backdateClock(dependencies, START_AGE_HOURS * HOUR_MS);
  const invitedIds = [PARENT, WHEELS];
  const group = { conversationId: GROUP_ID, title: 'Saturday picnic', invitedIds };
  await executeAs(start, SNACKS, createGroupConversation, group);
  for (const memberId of invitedIds) {
    await executeAs(start, memberId, acceptConversation, { conversationId: GROUP_ID });
  }
  await sendMessages(dependencies, GROUP_ID, GROUP_MESSAGES);
}

async function seedRequest(dependencies: Dependencies): Promise<void> {
  const { conversationId } = await executeAs(dependencies, QUIET, openDirectConversation, { peerId: PARENT });
  await sendMessages(dependencies, conversationId, REQUEST_MESSAGES);
}

export async function seedConversations(dependencies: Dependencies): Promise<void> {
  await seedDirectConversation(dependencies);
  await seedGroup(dependencies);
  await seedRequest(dependencies);
}
