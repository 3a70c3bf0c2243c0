import type { Interceptor } from '../support/networkServices';
import type { TestDevice } from './TestDevice';

/** Lets `interceptor` handle the device's next request whose `<method> <path>` has this prefix. */
export function interceptNext(
  { network }: TestDevice,
  prefix: string,
  interceptor: Interceptor,
): void {
  network.interceptor = (request, forward) => {
    if (!`${request.method} ${new URL(request.url).pathname}`.startsWith(prefix)) {
      return forward(request);
    }
    network.interceptor = null;
    return interceptor(request, forward);
  };
}

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Request dropped'));

export const dropResponse: Interceptor = async (request, forward) => {
  await (await forward(request)).arrayBuffer();
  throw new TypeError('Response dropped');
};
