import { openAsBlob } from 'node:fs';

import { readFrameTable } from '@/video/readFrameTable';

import { createBlobReader } from '../blobReader';

import { runFileCommand } from './runFileCommand';

runFileCommand('inspect:video', async (filePath) =>
  readFrameTable(createBlobReader(await openAsBlob(filePath))),
);
