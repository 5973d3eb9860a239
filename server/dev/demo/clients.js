const CLIENTS = {
  harborDental: {
    name: 'Harbor Dental',
    phone: '(503) 555-0123',
    email: 'frontdesk@harbordental.example',
    address: '418 Alder St, Portland',
    notes: 'Park behind the building. No blowers before 9.',
  },
  pineRidge: {
    name: 'Pine Ridge HOA',
    phone: '(503) 555-0142',
    email: 'board@pineridge.example',
    address: '7 Summit Dr, Portland',
    additionalAddresses: ['40 Ridge Ct, Portland'],
    notes: 'Gate code 4417.',
  },
  whitfield: { name: 'Jordan Whitfield', phone: '(503) 555-0134', address: '92 Orchard Ln, Beaverton' },
  banerjee: {
    name: 'Anika Banerjee',
    phone: '(971) 555-0118',
    address: '1500 Lakeview Ave, Lake Oswego',
    notes: 'Friendly dog in the back yard. Keep the gate closed.',
  },
  bakery: { name: 'Oak Street Bakery', phone: '(503) 555-0110', address: '33 Oak St, Portland' },
  munoz: { name: 'Elena Muñoz', phone: '(503) 555-0150', address: '1210 NE Fremont St, Portland' },
};

export async function seedClients({ team }) {
  const clients = {};
  for (const [key, fields] of Object.entries(CLIENTS)) clients[key] = await team.maya.post('/clients', fields);
  return clients;
}
