import type { AccountDeletion } from '../../accounts/accountDeletions';
import type { Dependencies } from '../../core/dependencies';
import type { MemberQueries } from '../memberQueries';

export interface DeletionContext extends Dependencies, AccountDeletion {
  userId: string;
  queries: MemberQueries;
}
