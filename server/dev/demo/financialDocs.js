import sharp from 'sharp';
import { buildUploadForm } from '../forms.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 80 80">
  <circle cx="40" cy="40" r="40" fill="#1F5D3A"/>
  <path d="M40 12 53 31H46L58 46H50L62 60H43V69H37V60H18L30 46H22L34 31H27Z" fill="#FFFFFF"/>
</svg>`;

const SETTINGS = {
  nextEstimateNumber: 41,
  nextInvoiceNumber: 208,
  taxRate: '0.0825',
  termsDays: 15,
  paymentInstructions: 'Make checks payable to Cedar Lawn & Garden, or pay online.',
  paymentLink: 'https://pay.cedarlawn.example',
};

const PRICE_LIST = {
  labor: { name: 'Crew labor', description: 'Per hour', unitPrice: '65.00', taxable: false },
  mowing: { name: 'Mow, edge and blow', unitPrice: '240.00', taxable: false },
  hauling: { name: 'Debris hauling', unitPrice: '120.00' },
  pavers: { name: 'Concrete pavers', description: 'Per square foot, with base', unitPrice: '14.50' },
  pipe: { name: 'Drain pipe', description: 'Per foot, with gravel', unitPrice: '6.75' },
  plants: { name: 'Seasonal plants', unitPrice: '12.99' },
  rotor: { name: 'Rotor head', unitPrice: '18.50' },
  valve: { name: '1-inch zone valve', unitPrice: '42.99' },
  wallBlock: { name: 'Retaining wall block', unitPrice: '7.25' },
};

// [work order title, quantities by price list key, termsDays, action, action's body]
const INVOICES = [
  ['Weekly mowing', { mowing: '1' }, 15, 'mark-paid?paymentMethod=transfer'],
  ['Retaining wall', { labor: '23.75', wallBlock: '140', hauling: '1' }, 7, 'send'],
  ['Drainage trench', { labor: '13', pipe: '60' }, 15, 'payments', { amount: '500.00', paymentMethod: 'check' }],
  ['Tree pruning', { labor: '12', hauling: '2' }, 15, 'send'],
  ['Planter refresh', { labor: '8', plants: '18' }, 15],
];

// [title, client, quantities by price list key, actions]
const ESTIMATES = [
  ['Paver patio', 'banerjee', { labor: '40', pavers: '280', hauling: '2' }, ['send', 'accept']],
  ['Irrigation repair', 'harborDental', { labor: '3.5', valve: '1', rotor: '2' }, ['send', 'accept']],
  ['Entrance planting', 'pineRidge', { labor: '10', plants: '64' }, ['send']],
  ['Sidewalk seating area', 'bakery', { labor: '16', pavers: '90' }, ['send', 'decline']],
  ['Front walkway', 'whitfield', { labor: '14', pavers: '75' }, []],
];

// Labor hours of a monthly contract, oldest month first. They give the reports a history.
const CONTRACT_HOURS = ['58', '71', '64', '49', '37'];

function buildLines(quantities) {
  return Object.entries(quantities).map(([itemKey, qty]) => {
    const { name, unitPrice, taxable } = PRICE_LIST[itemKey];
    return { desc: name, qty, unitPrice, taxable };
  });
}

async function seedContractInvoices(demo, owner) {
  const { id: clientId, address } = demo.clients.pineRidge;
  const fields = { type: 'invoice', clientId, address, title: 'Grounds contract', taxRate: SETTINGS.taxRate };
  await owner.patch('/invoice-settings', { nextInvoiceNumber: SETTINGS.nextInvoiceNumber - CONTRACT_HOURS.length });
  for (const [index, labor] of CONTRACT_HOURS.entries()) {
    const dayOffset = (index - CONTRACT_HOURS.length) * 30;
    demo.setTime(demo.getInstant(dayOffset, '10:00'));
    const { id } = await owner.post('/financial-docs', { ...fields, lines: buildLines({ labor, hauling: '4' }) });
    await owner.post(`/financial-docs/${id}/send`);
    demo.setTime(demo.getInstant(dayOffset + 25, '10:00'));
    await owner.post(`/financial-docs/${id}/mark-paid?paymentMethod=check`);
  }
}

async function seedInvoices(demo, owner) {
  for (const [title, quantities, termsDays, action, actionBody] of INVOICES) {
    const { id, clientId, address, end } = demo.workOrders.find((workOrder) => workOrder.title === title);
    demo.setTime(end);
    const fields = { type: 'invoice', clientId, title, address, termsDays, workOrderIds: [id] };
    const invoice = await owner.post('/financial-docs', {
      ...fields,
      lines: buildLines(quantities),
      notes: 'Thank you for your business!',
    });
    if (action) await owner.post(`/financial-docs/${invoice.id}/${action}`, actionBody);
  }
}

async function seedEstimates(demo, owner) {
  for (const [index, [title, clientKey, quantities, actions]] of ESTIMATES.entries()) {
    const { id: clientId, address } = demo.clients[clientKey];
    const workOrderIds = demo.workOrders.filter((workOrder) => workOrder.title.startsWith(title)).map(({ id }) => id);
    demo.setTime(demo.getInstant(index - ESTIMATES.length, '10:00'));
    const fields = { type: 'estimate', clientId, title, address, workOrderIds };
    const estimate = await owner.post('/financial-docs', { ...fields, lines: buildLines(quantities) });
    for (const action of actions) await owner.post(`/financial-docs/${estimate.id}/${action}`);
  }
}

export async function seedFinancialDocs(demo) {
  const owner = demo.team.maya;
  const logoBytes = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  await owner.post('/media', buildUploadForm({ ownerType: 'companyLogo', ownerId: owner.company.id }, logoBytes));
  await seedContractInvoices(demo, owner);
  await owner.patch('/invoice-settings', SETTINGS);
  for (const item of Object.values(PRICE_LIST)) await owner.post('/price-list-items', item);
  await seedInvoices(demo, owner);
  await seedEstimates(demo, owner);
  demo.setTime(demo.now);
}
