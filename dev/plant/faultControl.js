// Lets fault.js freeze, resume, kill or restart the servers of a running `npm run dev`.
import Fastify from 'fastify';

export const FAULT_ACTIONS = ['freeze', 'resume', 'kill', 'restart'];

/** Serves `PUT /<target>/<action>` on loopback. A web page cannot send PUT to another origin. */
export async function startFaultControl(serversByName, port) {
  const params = {
    type: 'object',
    properties: { target: { enum: Object.keys(serversByName) }, action: { enum: FAULT_ACTIONS } },
  };
  const app = Fastify();
  app.put('/:target/:action', { schema: { params } }, async (request, reply) => {
    await serversByName[request.params.target][request.params.action]();
    return reply.code(204).send();
  });
  await app.listen({ host: '127.0.0.1', port });
  return app;
}
