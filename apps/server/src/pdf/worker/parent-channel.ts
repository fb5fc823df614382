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
  return {
    requests: readMessages<WorkerRequest>(socket),
    sendMessage: (message) => writeMessage(socket, message),
  };
}
