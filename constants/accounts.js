export const ROLE_LABELS = { coordinator: 'Coordinator', bedManager: 'Bed manager', admin: 'Team admin' };

export const PUSH_SCOPES = {
  all: { label: 'All projects', description: 'Every hospital that your team watches' },
  mine: { label: 'My projects', description: 'Projects that you own or are assigned' },
  off: { label: 'Off', description: 'Alerts still appear in the Alerts tab' },
};

export const INVITE_CODE_LENGTH = 6;
export const DELETION_DELAY_DAYS = 7;
