// The entry point of the process that renders one flyer: JSON in on stdin, JSON out on stdout.
import { json } from 'node:stream/consumers';
import { renderFlyer, type Flyer } from './features/flyer-generator/rendering/render-flyer';

const flyer = (await json(process.stdin)) as Flyer;
process.stdout.write(JSON.stringify(await renderFlyer(flyer)));
