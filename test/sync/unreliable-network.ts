import { ConnectionError } from '@kinbough/core/protocol/api-error';
import { PUSH_BATCH } from '@kinbough/core/protocol/sync';

/** Loses, repeats, delays and interleaves the calls of several devices, as `random` decides. */
export class UnreliableNetwork {
  isReliable = true;
  faultCounts = { lostRequest: 0, lostReply: 0, repeated: 0, delayed: 0, overtaken: 0 };
  /** Lets another device sync between one device's pull and its push. */
  overtakePush = async () => {};
  delayedCalls = [];

  constructor(transport, random) {
    this.baseTransport = transport;
    this.random = random;
  }

  transport = async (endpoint, input, options) => {
    const sendCall = () => this.baseTransport(endpoint, input, options);
    const isPush = endpoint === PUSH_BATCH;
    if (this.isReliable || this.random.getFraction() > (isPush ? 0.6 : 0.05)) return sendCall();
    const fault = this.random.pickItem(
      isPush ? Object.keys(this.faultCounts) : ['lostRequest', 'lostReply'],
    );
    this.faultCounts[fault]++;
    if (fault === 'lostReply' || fault === 'repeated') await sendCall();
    if (fault === 'delayed') this.delayedCalls.push(sendCall);
    if (fault === 'overtaken') await this.overtakePush();
    if (fault === 'repeated' || fault === 'overtaken') return sendCall();
    throw new ConnectionError();
  };

  /** Delivers the delayed pushes, newest first. Nobody is waiting for their replies. */
  async deliverDelayedCalls() {
    for (const sendCall of this.delayedCalls.splice(0).reverse())
      await sendCall().catch(() => undefined);
  }
}
