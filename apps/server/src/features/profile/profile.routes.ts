import { profilePatchSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { mutationRouteSchema, replyToMutation } from '../sync/mutation-reply';
import { updateProfile } from './profile.service';

export function registerProfileRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.patch(
    '/v1/profile',
    { schema: { ...mutationRouteSchema, summary: 'Change the profile', body: profilePatchSchema } },
    ({ body }, reply) =>
      replyToMutation(dependencies, reply, (context) => updateProfile(context, body)),
  );
}
