import type { Member } from '@domain/rows';

export function getMemberName(member: Pick<Member, 'name' | 'phone'>): string {
  return member.name ?? member.phone;
}
