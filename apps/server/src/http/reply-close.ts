import type { FastifyReply } from 'fastify';

/** A pipelined response that still waits for its turn emits no event when the socket closes. */
export function addCloseListener(
  { raw: response, request }: FastifyReply,
  listener: () => void,
): void {
  const { socket } = request.raw;
  let isClosed = false;

  function handleClose(): void {
    if (isClosed) return;
    isClosed = true;
    socket.off('close', handleClose);
    listener();
  }
  response.once('close', handleClose);
  socket.once('close', handleClose);
}
