import { Socket } from 'node:net';
import { readMessages, writeMessage } from '../message-channel';
import {
  CHANNEL_FILE_DESCRIPTOR,
  type WorkerMessage,
  type WorkerRequest,
} from '../worker-protocol';

interface ParentChannel {
  /** Ends when the parent does. */
  requests: AsyncIterable<WorkerRequest>;
  sendMessage: (message: WorkerMessage<unknown>) => void;
}

export function openParentChannel(): ParentChannel {
  const socket = new Socket({ fd: CHANNEL_FILE_DESCRIPTOR });
  // A parent that is killed with unread messages resets the socket.
  socket.on('error', () => process.exit(1));
  return {
    requests: readMessages<WorkerRequest>(socket),
    sendMessage: (message) => writeMessage(socket, message),
  };
}
