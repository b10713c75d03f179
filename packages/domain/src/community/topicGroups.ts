import { z } from 'zod';

/** Curated. Posts store these ids, so never rename or remove one. */
export const TOPIC_GROUP_IDS = [
  'days_out',
  'rainy_days',
  'sensory_needs',
  'flying',
  'road_trips',
  'babies',
  'teens',
  'accessibility',
  'allergies',
  'budget',
] as const;
export const topicGroupIdSchema = z.enum(TOPIC_GROUP_IDS);
export type TopicGroupId = z.infer<typeof topicGroupIdSchema>;

/** The document `users/{id}/memberships/topicGroups`. */
export const groupMembershipsSchema = z.object({ groupIds: z.array(topicGroupIdSchema) });
export type GroupMemberships = z.infer<typeof groupMembershipsSchema>;
