import { bundleServer } from './server-bundle';

await bundleServer();
console.error('Built the server in server/dist.');
