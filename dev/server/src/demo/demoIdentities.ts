export const DEMO_ACCOUNTS = {
  farmer: { phone: '+919000000001', name: 'Ramesh', role: 'farmer' },
  expert: { phone: '+919000000002', name: 'Dr. Patil', role: 'expert' },
  admin: { phone: '+919000000003', name: 'Anita Rao', role: 'admin' },
} as const;

export const DEMO_SERIALS = { linked: 'RM-20418', spare: 'RM-20419' };
