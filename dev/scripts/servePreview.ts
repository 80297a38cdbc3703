import express from 'express';
import path from 'node:path';

// Serves the output of `npm run build:preview`. Seeking needs range requests, which express.static answers.
const previewDirectory = path.resolve(__dirname, '../dist');

express()
  .use(express.static(previewDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: previewDirectory }))
  .listen(Number(process.argv[2]), '127.0.0.1');
