import type { ReportTargetType } from '@kinroam/domain/safety';
import { loadComment } from './loadComment';
import type { TargetLoader } from './loadedTarget';
import { loadMember } from './loadMember';
import { loadMessage } from './loadMessage';
import { loadPhoto } from './loadPhoto';
import { loadPlace } from './loadPlace';
import { loadPost } from './loadPost';
import { loadReview } from './loadReview';

const TARGET_LOADERS: Record<ReportTargetType, TargetLoader> = {
  post: loadPost,
  comment: loadComment,
  review: loadReview,
  photo: loadPhoto,
  message: loadMessage,
  place: loadPlace,
  user: loadMember,
};

export const loadTarget: TargetLoader = (dependencies, transaction, target) =>
  TARGET_LOADERS[target.type](dependencies, transaction, target);
