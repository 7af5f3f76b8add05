export const DEMO_LOGINS = {
  admin: {
    name: 'K. Srinivas',
    phone: '+919000000101',
    description: 'Admin of both buildings, owner of A-101',
  },
  owner: { name: 'Divya Menon', phone: '+919000000130', description: 'Owner of B-302' },
  newUser: { name: 'New user', phone: '+919000000999', description: 'No building yet' },
};
