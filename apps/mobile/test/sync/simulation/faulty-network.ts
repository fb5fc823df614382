import type { Link } from '@vault/domain';
import { getTestApiUrl } from '../../../../server/test/test-api';
import { createMutex } from '../../../src/async/mutex';
import {
  forwardRequest,
  forwardTruncatedRequest,
  type BufferedRequest,
  type BufferedResponse,
} from '../../fakes/api-forwarder';
import { listVisibleDocumentIds } from '../inspection';
import { recordVisibleDocuments, type Model } from './model';
import type { Fault } from './schedule';

interface PhoneRequest {
  phoneIndex: number;
  request: BufferedRequest;
}

/** Lies between both phones and the API, and reads the link after each write to a document. */
export interface FaultyNetwork {
  setFaults: (faults: Fault[]) => void;
  handleRequest: (
    phoneRequest: PhoneRequest,
    terminateSender: () => void,
  ) => Promise<BufferedResponse | null>;
  deliverDuplicates: () => Promise<void>;
  waitForWrites: () => Promise<void>;
}

export function createFaultyNetwork(link: Link, model: Model): FaultyNetwork {
  const runExclusively = createMutex();
  const delayedDuplicates: PhoneRequest[] = [];
  let remainingFaults: Fault[] = [];

  function deliverRequest({ phoneIndex, request }: PhoneRequest): Promise<BufferedResponse> {
    if (['GET', 'POST'].includes(request.method)) return forwardRequest(getTestApiUrl(), request);
    // Writes run one at a time, so that a change of the link's page has exactly one cause.
    return runExclusively(async () => {
      const response = await forwardRequest(getTestApiUrl(), request);
      recordVisibleDocuments(model, phoneIndex, await listVisibleDocumentIds(link));
      return response;
    });
  }

  return {
    setFaults(faults) {
      remainingFaults = [...faults];
    },
    async handleRequest(phoneRequest, terminateSender) {
      const fault = remainingFaults.shift();
      const { request } = phoneRequest;
      if (fault === 'truncatedRequest' && request.body.length > 0) {
        await forwardTruncatedRequest(getTestApiUrl(), request);
      }
      if (fault === 'truncatedRequest' || fault === 'lostRequest') return null;

      const response = await deliverRequest(phoneRequest);
      if (response.status >= 500) {
        model.violations.push(`${request.path} had status ${response.status}`);
      }
      if (fault === 'duplicate') return deliverRequest(phoneRequest);
      // The API keeps no idempotency key of a refused request, so its repetition is a new request.
      if (fault === 'delayedDuplicate' && response.status < 400) {
        delayedDuplicates.push(phoneRequest);
      }
      if (fault === 'terminationBeforeResponse') terminateSender();
      return fault === 'lostResponse' ? null : response;
    },
    async deliverDuplicates() {
      for (const phoneRequest of delayedDuplicates.splice(0)) await deliverRequest(phoneRequest);
    },
    waitForWrites: () => runExclusively(() => Promise.resolve()),
  };
}
