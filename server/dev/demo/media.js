import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { buildUploadForm } from '../forms.js';
import { drawYardPhoto } from './drawings.js';

// Luis leads each of these work orders.
const PHOTO_COUNTS_BY_TITLE = {
  'Sod installation': { before: 4, after: 2 },
  'Tree pruning': { before: 1, after: 1 },
  'Irrigation repair': { before: 2 },
};

// [folder, name, sharedWithCrew, text]; a document with no text is a picture.
const DOCUMENTS = [
  ['Safety', 'Heat illness plan', true, 'Drink water every 20 minutes, and take breaks in the shade.'],
  ['Safety', 'Chainsaw checklist', true, 'Check the chain brake, tension and oil before each use.'],
  ['Insurance', 'Liability certificate', false, 'General liability cover for Cedar Lawn & Garden.'],
  ['Contracts', 'Pine Ridge HOA agreement', false, 'Weekly mowing and edging of the common areas.'],
  ['', 'Banerjee planting plan', true],
];

function renderSamplePdf(title, text) {
  const pdf = new PDFDocument();
  pdf.fontSize(24).text(title).moveDown().fontSize(12).text(text).end();
  return buffer(pdf);
}

export async function seedPhotos({ team, workOrders, setTime }) {
  for (const [titleIndex, [title, photoCounts]] of Object.entries(PHOTO_COUNTS_BY_TITLE).entries()) {
    const workOrder = workOrders.find((candidate) => candidate.title === title);
    for (const [phase, photoCount] of Object.entries(photoCounts)) {
      const fields = { ownerType: 'workOrder', ownerId: workOrder.id, phase };
      setTime(phase === 'before' ? workOrder.start : workOrder.end);
      for (let index = 0; index < photoCount; index += 1) {
        await team.luis.post('/media', buildUploadForm(fields, await drawYardPhoto(phase, titleIndex + index)));
      }
    }
  }
}

export async function seedDocuments({ team, getInstant, setTime }) {
  for (const [index, [folder, name, sharedWithCrew, text]] of DOCUMENTS.entries()) {
    setTime(getInstant(index * 3 - 18, '17:00'));
    const { id } = await team.maya.post('/documents', { folder, name, sharedWithCrew });
    const bytes = text ? await renderSamplePdf(name, text) : await drawYardPhoto('after', index);
    await team.maya.post('/media', buildUploadForm({ ownerType: 'document', ownerId: id }, bytes, name));
  }
}
