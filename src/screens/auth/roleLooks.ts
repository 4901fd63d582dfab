export const ROLE_LOOKS = {
  org_admin: { icon: 'domain', tone: 'info' },
  school_admin: { icon: 'shield-account-outline', tone: 'primary' },
  teacher: { icon: 'human-male-board', tone: 'success' },
} as const;
