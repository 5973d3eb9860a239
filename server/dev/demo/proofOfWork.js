const TEMPLATES = {
  'Weekly mowing': [
    'Pick up litter and branches',
    'Mow',
    'Edge walks and beds',
    'Blow off hard surfaces',
    'Close the gates',
  ],
  'Irrigation repair': ['Shut off the water', 'Replace faulty parts', 'Run every zone', 'Reset the controller'],
  'Sod installation': ['Grade and rake the soil', 'Lay and roll the sod', 'Water deeply', 'Leave care instructions'],
};

// [price list item, quantity], by work order title
const MATERIALS = {
  'Irrigation repair': [['1-inch zone valve', '1']],
  'Sod installation': [
    ['Rotor head', '3'],
    ['Drain pipe', '12.5'],
  ],
};

function buildSignaturePath() {
  const points = Array.from({ length: 160 }, (_, step) => {
    const amplitude = 90 - step / 3 + 25 * Math.sin(step / 9);
    return `${Math.round(80 + step * 2.7 + 30 * Math.cos(step / 4))} ${Math.round(210 - amplitude * Math.sin(step / 4))}`;
  });
  return `M${points.join('L')}`;
}

async function finishChecklist({ team }, workOrder, items) {
  const lead = Object.values(team).find((session) => session.member?.id === workOrder.leadId);
  for (const { id } of items) await lead.patch(`/checklist-items/${id}`, { checkedAt: workOrder.end });
  const { name: signerName } = await lead.get(`/clients/${workOrder.clientId}`);
  await lead.post('/signatures', {
    workOrderId: workOrder.id,
    signerName,
    path: buildSignaturePath(),
    signedAt: workOrder.end,
  });
}

export async function seedProofOfWork(demo) {
  const { maya } = demo.team;
  const { items: priceListItems } = await maya.get('/price-list-items');
  for (const [name, itemTexts] of Object.entries(TEMPLATES))
    await maya.post('/checklist-templates', { name, itemTexts });

  for (const workOrder of demo.workOrders.filter(({ title }) => title in TEMPLATES)) {
    const { id: workOrderId, title, status } = workOrder;
    const { items } = await maya.post('/checklist-items', {
      workOrderId,
      items: TEMPLATES[title].map((text) => ({ text })),
    });
    for (const [itemName, qty] of MATERIALS[title] ?? []) {
      const priceListItemId = priceListItems.find(({ name }) => name === itemName).id;
      await maya.post('/materials', { workOrderId, priceListItemId, qty });
    }
    if (status === 'done') await finishChecklist(demo, workOrder, items);
  }
}
