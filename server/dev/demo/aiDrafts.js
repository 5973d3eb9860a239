export async function seedAiDrafts({ team, clients, getInstant, setTime }) {
  setTime(getInstant(-2, '18:10'));
  await team.maya.post('/ai/draft', {
    docType: 'client_letter',
    clientId: clients.harborDental.id,
    prompt: 'Your backflow test is due. We can do it during our next visit, and it takes about 30 minutes.',
  });
  setTime(getInstant(-1, '16:40'));
  await team.luis.post('/ai/draft', {
    docType: 'office_note',
    prompt: 'Trailer light is out. Please order a left rear lamp before Friday.',
  });
  await team.maya.post('/ai/draft', { docType: 'report' });
  await team.maya.post('/ai/draft', { docType: 'estimate', prompt: 'Side yard drainage. Lay pipe, plus hauling.' });
}
