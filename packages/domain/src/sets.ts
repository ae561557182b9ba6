/** Returns a copy of `members` without `member` if it is there, and with it otherwise. */
export function toggleMember<Member>(members: ReadonlySet<Member>, member: Member): Set<Member> {
  const copy = new Set(members);
  if (!copy.delete(member)) copy.add(member);
  return copy;
}
