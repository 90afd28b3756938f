export const DEMO_PASSWORD = 'trunnion-demo';

export const DEMO_USERS = [
  {
    email: 'technician@example.com',
    displayName: 'Demo technician',
    role: 'technician',
  },
  {email: 'analyst@example.com', displayName: 'Demo analyst', role: 'analyst'},
  {email: 'admin@example.com', displayName: 'Demo admin', role: 'admin'},
] as const;
