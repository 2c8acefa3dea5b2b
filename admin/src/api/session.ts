import { createContext, use } from 'react';

import type { AdminDistrictRead, StaffMemberRead, StaffRole } from './generated';

type Session = { account: StaffMemberRead; district: AdminDistrictRead };

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}

/** An administrator passes every check. */
export function hasRole(account: StaffMemberRead, roles: StaffRole[]): boolean {
  return account.role === 'administrator' || roles.includes(account.role);
}
