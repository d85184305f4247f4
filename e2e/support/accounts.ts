import accounts from '../../server/dev/accounts.json';

export type Role = 'technician' | 'clerk' | 'auditor' | 'supervisor' | 'otherSiteSupervisor';

export function getAccount(role: Role): { username: string; password: string } {
  const account = accounts.find((candidate) => candidate.role === role);
  if (!account) throw new Error(`server/dev/accounts.json has no account with role "${role}"`);
  return { username: account.username, password: account.password };
}
