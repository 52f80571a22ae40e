import { bundleServer } from './server-bundle';

await bundleServer();
console.error('Built server/dist/main.js and server/dist/admin.js.');
