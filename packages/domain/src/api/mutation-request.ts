import type { Mutation } from '../sync/mutation';

type Method = 'PUT' | 'PATCH' | 'DELETE';

const MUTATION_ROUTES: Record<Mutation['type'], [method: Method, path: string]> = {
  updateProfile: ['PATCH', '/v1/profile'],
  createPosition: ['PUT', '/v1/positions/:id'],
  updatePosition: ['PATCH', '/v1/positions/:id'],
  deletePosition: ['DELETE', '/v1/positions/:id'],
  createDocument: ['PUT', '/v1/documents/:id'],
  updateDocument: ['PATCH', '/v1/documents/:id'],
  deleteDocument: ['DELETE', '/v1/documents/:id'],
  saveCertType: ['PUT', '/v1/cert-types/:id'],
  deleteCertType: ['DELETE', '/v1/cert-types/:id'],
};

export function getMutationRequest(mutation: Mutation): {
  method: Method;
  url: string;
  body?: object;
} {
  const [method, path] = MUTATION_ROUTES[mutation.type];
  return {
    method,
    url: path.replace(':id', mutation.recordId),
    body: 'body' in mutation ? mutation.body : undefined,
  };
}
