// Run by renderInChildProcess: reads a Flyer from stdin and writes a FlyerPreview to stdout, both as JSON.
import { json } from 'node:stream/consumers';
import { renderFlyer, type Flyer } from '../features/flyer-generator/rendering/render-flyer';

const flyer = (await json(process.stdin)) as Flyer;
process.stdout.write(JSON.stringify(await renderFlyer(flyer)));
