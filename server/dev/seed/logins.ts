export const DEMO_LOGINS = {
  admin: {
    name: 'K. Srinivas',
    phone: '+919000000101',
    description: 'Admin of both buildings, owner of A-101',
  },
  owner: { name: 'Divya Menon', phone: '+919000000130', description: 'Owner of B-302' },
  tenant: { name: 'Karthik Rao', phone: '+919000000201', description: 'Tenant of B-302' },
  caretaker: { name: 'Ramesh', phone: '+919000000301', description: 'Caretaker' },
  newUser: { name: 'New user', phone: '+919000000999', description: 'No building yet' },
};
