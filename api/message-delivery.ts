import { ApiError, createErrorDetail, createTransportError } from '@/api/errors';
import {
  isSocketReadyStore,
  reconnectSocket,
  sendFrame,
  subscribeToFrames,
  type ClientEvents,
} from '@/api/socket';
import { REQUEST_TIMEOUT_MS } from '@/api/transport';

const FINAL_STATUS = 400;
const RETRYABLE_STATUS = 503;

/** Resolves on the server's acknowledgement, or rejects with an ApiError like an HTTP call. */
export function deliverMessage(message: ClientEvents['message.send']): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(reconnectSocket, REQUEST_TIMEOUT_MS);
    const subscriptions = [
      isSocketReadyStore.subscribe(rejectIfDisconnected),
      subscribeToFrames(({ event, data }) => {
        if (event === 'message.ack' && data.client_id === message.client_id) settleDelivery();
        if (event === 'error' && data.client_id === message.client_id) {
          const status = data.is_retryable ? RETRYABLE_STATUS : FINAL_STATUS;
          settleDelivery(new ApiError(status, [createErrorDetail(data.code)]));
        }
      }),
    ];

    function settleDelivery(error?: ApiError) {
      clearTimeout(timeout);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (error) reject(error);
      else resolve();
    }

    function rejectIfDisconnected() {
      if (!isSocketReadyStore.getState()) {
        settleDelivery(createTransportError('network_unreachable'));
      }
    }

    sendFrame('message.send', message);
    rejectIfDisconnected();
  });
}
