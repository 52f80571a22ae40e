// Run by renderInChildProcess: reads a Poster as JSON from stdin and writes its PDF to stdout.
import { json } from 'node:stream/consumers';
import { renderPoster, type Poster } from '../features/organizers/poster';

const poster = (await json(process.stdin)) as Poster;
process.stdout.write(await renderPoster(poster));
