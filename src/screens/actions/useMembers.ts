import {listMembers} from '../../database/sites';
import type {Member} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';

export interface MemberDirectory {
  members: Member[];
  getMemberName(userId: string | null): string | undefined;
}

export function useMembers(): MemberDirectory {
  const members = useLiveQuery(listMembers).data ?? [];
  return {
    members,
    getMemberName: userId =>
      members.find(member => member.id === userId)?.displayName,
  };
}
