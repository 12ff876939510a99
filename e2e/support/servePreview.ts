import { createServer } from 'node:http';
import sirv from 'sirv';

import { buildPreview } from './buildPreview';
import { PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './previewAddress';

createServer(sirv(buildPreview())).listen(PREVIEW_PORT, PREVIEW_HOST, () => {
  console.log(`Serving the production preview at ${PREVIEW_URL}`);
});
