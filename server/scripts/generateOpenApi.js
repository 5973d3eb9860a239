import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.js';

// Describing the routes runs no handler, so the app needs no dependencies.
const document = createApp({}).getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Truckside API', version: '1.1.0' },
});

await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
