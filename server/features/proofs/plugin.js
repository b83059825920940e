import fp from 'fastify-plugin';
import { noteTrail } from './trail.js';

async function proofs(app) {
  app.recordFollowers.push(noteTrail);
}

export default fp(proofs, { name: 'proofs', dependencies: ['records'] });
